import { AppState } from 'react-native';
import { createLifecycle } from './createLifecycle';

function launchInState(state) {
  AppState.currentState = state;
  return createLifecycle();
}

function emitStates(states) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => listener(state));
}

it.each([
  ['active', true],
  ['background', false],
  ['inactive', false],
])('after a launch in the %s state, isActive is %s', (state, expected) => {
  expect(launchInState(state).isActive()).toBe(expected);
});

it.each([
  ['a foreground launch on iOS', 'inactive', ['active'], [true]],
  ['Control Center', 'active', ['inactive', 'active'], []],
  ['leaving the app', 'active', ['inactive', 'background'], [false]],
  ['returning to the app', 'background', ['background', 'inactive', 'active'], [true]],
])('reports the changes for %s', (_description, initialState, states, expected) => {
  const changes = [];
  launchInState(initialState).onChange((isActive) => changes.push(isActive));

  emitStates(states);

  expect(changes).toEqual(expected);
});

it('updates isActive before it calls a handler', () => {
  const lifecycle = launchInState('background');
  const handler = jest.fn(() => lifecycle.isActive());
  lifecycle.onChange(handler);

  emitStates(['active']);

  expect(handler).toHaveReturnedWith(true);
});
