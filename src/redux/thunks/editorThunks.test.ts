import { buildDraft } from '../../../test/buildDraft';
import { buildReminder, buildTombstone } from '../../../test/buildReminder';
import { createTestApp, readStoredReminders } from '../../../test/createTestApp';
import { draftChanged } from '../slices/editorSlice';
import { filterTextChanged } from '../slices/listSlice';
import { openNewReminder, openReminder, saveDraft } from './editorThunks';

const PARCEL = buildReminder({ text: 'Parcel' });
const TOMBSTONE = buildTombstone(PARCEL);

async function openParcel() {
  const app = await createTestApp({ reminders: [PARCEL] });
  app.store.dispatch(openReminder(PARCEL.id));
  return app;
}

/** Applies `changes` through the path that sync takes. */
function applyRemoteChanges(changes) {
  return (_dispatch, _getState, { reminderAccess }) => reminderAccess.applyReminderChanges(changes);
}

it('drops a prefilled time that has no date', async () => {
  const { store } = await createTestApp();

  store.dispatch(openNewReminder({ text: 'Milk', dueTime: '18:00' }));

  expect(store.getState().editor.form.draft).toEqual(buildDraft({ text: 'Milk' }));
});

it.each([
  ['deleted', [TOMBSTONE]],
  ['unknown', []],
])('does not open a reminder that is %s', async (_description, reminders) => {
  const { store } = await createTestApp({ reminders });

  store.dispatch(openReminder(PARCEL.id));

  expect(store.getState().editor.isOpen).toBe(false);
});

it('adds one reminder when Save is pressed twice', async () => {
  const { store, storage } = await createTestApp();
  store.dispatch(openNewReminder({ text: 'Milk' }));

  await Promise.all([store.dispatch(saveDraft()), store.dispatch(saveDraft())]);

  expect(readStoredReminders(storage)).toMatchObject([{ text: 'Milk' }]);
});

describe('saving an unchanged draft', () => {
  it('creates no new version', async () => {
    const { store, storage } = await openParcel();

    await store.dispatch(saveDraft());

    expect(readStoredReminders(storage)).toEqual([PARCEL]);
  });

  it('still reveals a row that the filter hides', async () => {
    const { store } = await openParcel();
    store.dispatch(filterTextChanged('milk'));

    await store.dispatch(saveDraft());

    expect(store.getState().list).toMatchObject({ filterText: '', scrollTargetId: PARCEL.id });
  });
});

it.each([
  ['changed', { synced: [{ ...PARCEL, dueDate: '2027-01-20' }] }, { dueDate: '2027-01-20' }],
  ['deleted', { synced: [TOMBSTONE] }, { id: PARCEL.id, deleted: false }],
  ['purged', { purgedIds: [PARCEL.id] }, { deleted: false }],
])('saves the draft of a reminder that sync has %s', async (_description, changes, expected) => {
  const { store, storage } = await openParcel();
  store.dispatch(draftChanged({ text: 'Big parcel' }));
  await store.dispatch(applyRemoteChanges(changes));

  await store.dispatch(saveDraft());

  expect(readStoredReminders(storage)).toMatchObject([{ text: 'Big parcel', ...expected }]);
});
