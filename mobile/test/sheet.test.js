import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '../src/components/Sheet';
import { SheetTextInput } from '../src/components/SheetTextInput';
import { useParams } from '../src/navigation';
import { GuestContext, useGuest } from '../src/stores/guest';

const mockDrawn = [];
jest.mock('@gorhom/bottom-sheet', () => {
  const library = require('@gorhom/bottom-sheet/mock');
  function BottomSheetTextInput(props) {
    mockDrawn.push(props.value);
    return <library.BottomSheetTextInput {...props} />;
  }
  return { ...library, BottomSheetTextInput };
});

const Content = () => <Text>{[useGuest().id, useParams().id, useIsFocused()].join(' ')}</Text>;

test('a sheet’s content keeps its screen’s route and guest, though it is drawn elsewhere', () => {
  const navigation = { isFocused: () => true, addListener: () => () => {} };
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={{ params: { id: 'order-1' } }}>
          <GuestContext value={{ id: 'anna' }}>
            <Sheet visible footer={<Content />}>
              <Content />
            </Sheet>
          </GuestContext>
        </NavigationRouteContext>
      </NavigationContext>
    </SafeAreaInsetsContext>,
  );

  // The library's mock draws in place; the library itself hands its children to another tree.
  render(screen.UNSAFE_getByType(BottomSheetModal).props.children);
  expect(screen.getAllByText('anna order-1 true')).toHaveLength(2);
});

test('a sheet puts the keyboard away, and takes Android’s Back only while it is open', () => {
  const remove = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  jest.spyOn(Keyboard, 'dismiss');
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <Sheet visible onClose={onClose} />
    </SafeAreaInsetsContext>,
  );
  expect(Keyboard.dismiss).toHaveBeenCalled();

  const [, pressBack] = BackHandler.addEventListener.mock.lastCall;
  expect(pressBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
  screen.unmount();
  expect(remove).toHaveBeenCalled();
});

test('an input behind the sheet’s portal shows typing at once, and then what its owner made of it', () => {
  function Owner() {
    const [text, setText] = useState('a');
    const onChangeText = (typed) => setText(typed.replace(/\d/, ''));
    return (
      <Portal>
        <SheetTextInput aria-label="Note" value={text} onChangeText={onChangeText} />
      </Portal>
    );
  }
  render(<Owner />, { wrapper: PortalProvider });
  function drawnAfterTyping(text) {
    mockDrawn.length = 0;
    fireEvent.changeText(screen.getByLabelText('Note'), text);
    return mockDrawn;
  }

  expect(new Set(drawnAfterTyping('ab'))).toEqual(new Set(['ab']));
  expect(drawnAfterTyping('ab1').at(-1)).toBe('ab');
});
