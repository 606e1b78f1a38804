import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '../src/components/Sheet';
import { useParams } from '../src/navigation';
import { GuestContext, useGuest } from '../src/stores/guest';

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
