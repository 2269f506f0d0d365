import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, Platform, StyleSheet } from 'react-native';

import { isOnline, watchConnectivity } from '../src/api/connectivity';
import { ActionMenu } from '../src/components';
import { Composer } from '../src/components/chat/Composer';
import { ToastHost } from '../src/components/overlays/toast';
import { askForLocation, readLocationPermission } from '../src/services/location';
import { showToast } from '../src/services/toasts';

// What iOS and Android do differently from a browser, as their libraries' source has it.

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('../src/components/Icon', () => ({ Icon: () => null }));
jest.mock('axios', () => ({
  ...jest.requireActual('axios'),
  create: (options) =>
    jest
      .requireActual('axios')
      .create({ ...options, adapter: async () => ({ data: { status: 'ok' } }) }),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));

test('the app is online where the server answers, whatever the system thinks of the network', async () => {
  onlineManager.setOnline(false);
  const stop = watchConnectivity();
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  await waitFor(() => expect(isOnline()).toBe(true));
  stop();
});

test('on Android, location counts as denied only once the question has been refused', async () => {
  expect(await readLocationPermission()).toBe(
    Platform.OS === 'android' ? 'undetermined' : 'denied',
  );
  await askForLocation();
  expect(await readLocationPermission()).toBe('denied');
});

test('a menu stays open under the share sheet, and a toast shows inside its modal', async () => {
  jest.useFakeTimers();
  let closeSheet;
  const onClose = jest.fn();
  const onPress = () => new Promise((resolve) => (closeSheet = resolve));
  render(
    <>
      <ToastHost />
      <ActionMenu
        open
        title="Ben"
        actions={[{ label: 'Share', opensSystemSheet: true, onPress }]}
        onClose={onClose}
      />
    </>,
  );
  act(() => showToast({ message: 'Copied' }));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(onClose).not.toHaveBeenCalled();
  await act(async () => closeSheet());
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS an emptied composer is given the height of one line', () => {
  const heightWith = (draft) => {
    render(<Composer draft={draft} />);
    return StyleSheet.flatten(screen.getByLabelText('Message').props.style).height;
  };
  expect(heightWith('A\nlong\nmessage')).toBeUndefined();
  expect(heightWith('') > 0).toBe(Platform.OS === 'ios');
});
