import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../renderApp';
import { getRow } from './screenQueries';

/** Runs `emitEvent`, which stands for the system, and renders whatever that causes. */
export async function emitSystemEvent<Result>(emitEvent: () => Result): Promise<Result> {
  const result = await act(async () => emitEvent());
  await advanceTime(0);
  return result;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function pressReturn(label: string) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(0);
}

/** Runs a swipe action as a screen reader does. The drag itself needs a renderer. */
export async function runRowAction(text: string, actionName: 'delete' | 'tomorrow') {
  fireEvent(getRow(text), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}
