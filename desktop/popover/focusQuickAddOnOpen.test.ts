import { openNewReminder } from '../../src/redux/thunks/editorThunks';
import { createTestApp } from '../../test/createTestApp';
import { createFakeHost } from '../test/createFakeHost';
import { focusQuickAddOnOpen } from './focusQuickAddOnOpen';

async function startApp() {
  const { bridge, sendEvent } = createFakeHost();
  const { store } = await createTestApp();
  const emitCommand = jest.fn();
  focusQuickAddOnOpen(store, bridge, emitCommand);
  return { store, sendEvent, emitCommand };
}

it.each(['opened', 'shortcutPressed'] as const)(
  'focuses the quick-add field on %s',
  async (type) => {
    const { sendEvent, emitCommand } = await startApp();

    sendEvent({ type });

    expect(emitCommand).toHaveBeenCalledWith('focusQuickAdd');
  },
);

it('leaves an open Editor alone on a click on the icon', async () => {
  const { store, sendEvent, emitCommand } = await startApp();
  store.dispatch(openNewReminder({ text: 'Buy milk' }));

  sendEvent({ type: 'opened' });

  expect(emitCommand).not.toHaveBeenCalled();
});
