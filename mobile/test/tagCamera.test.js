import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState } from 'react-native';
import '../src/locales';
import { TagCamera } from '../src/screens/orders/cart/TagCamera';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: {
    requestCameraPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    getCameraPermissionsAsync: jest.fn(),
  },
}));

test('on return, only a refusal takes the camera away', async () => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  render(
    <NavigationContext value={{ isFocused: () => true, addListener: () => () => {} }}>
      <TagCamera />
    </NavigationContext>,
  );
  function comeBackWith(status) {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, status });
    return act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  }

  await comeBackWith('undetermined');
  expect(screen.queryByText('Open Settings')).toBeNull();
  await comeBackWith('denied');
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
});
