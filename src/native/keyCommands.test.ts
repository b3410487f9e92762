import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { advanceTime, renderApp } from '../../test/renderApp';
import { transferChanged } from '../redux/slices/transferSlice';
import { keyCommands } from './keyCommands';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function showDialogOverSettings() {
  const { store } = await renderApp({ keyCommands });
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await advanceTime(0);
  await act(async () => store.dispatch(transferChanged({ status: 'exportFailed' })));
  return screen.getByRole('button', { name: 'OK' });
}

it('dismisses a dialog with Back', async () => {
  const dialogButton = await showDialogOverSettings();

  await pressBack();

  expect(dialogButton).not.toBeOnTheScreen();
});

it('keeps the screen under the dismissed dialog', async () => {
  await showDialogOverSettings();

  await pressBack();

  expect(screen.getByText('Appearance')).toBeOnTheScreen();
});

it('leaves the next Back to the navigator', async () => {
  await showDialogOverSettings();
  await pressBack();

  await pressBack();

  expect(screen.queryByText('Appearance')).not.toBeOnTheScreen();
});

it('leaves Back on the list to the system', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderApp({ keyCommands });

  await pressBack();

  expect(exitApp).toHaveBeenCalled();
});
