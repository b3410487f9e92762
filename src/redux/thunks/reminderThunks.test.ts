import { buildReminder, buildTombstone } from '../../../test/buildReminder';
import { createTestApp, readStoredReminders, setLocalTime } from '../../../test/createTestApp';
import { filterTextChanged } from '../slices/listSlice';
import {
  deleteReminder,
  moveOverdueToToday,
  moveReminderToTomorrow,
  setReminderDone,
  undoChanges,
} from './reminderThunks';

const PARCEL = buildReminder({ text: 'Parcel', dueDate: '2027-01-06' });
const FORM = buildReminder({ text: 'Form', dueDate: '2027-01-07' });

it.each([
  ['setReminderDone', setReminderDone(PARCEL.id, true)],
  ['moveReminderToTomorrow', moveReminderToTomorrow(PARCEL.id)],
  ['deleteReminder', deleteReminder(PARCEL.id)],
])('leaves a tombstone unchanged in %s', async (_name, thunk) => {
  const tombstone = buildTombstone(PARCEL);
  const { store, storage } = await createTestApp({ reminders: [tombstone] });

  await store.dispatch(thunk);

  expect(readStoredReminders(storage)).toEqual([tombstone]);
});

it('keeps completedAt when a completed reminder is completed again', async () => {
  const completed = { ...PARCEL, done: true, completedAt: PARCEL.updatedAt };
  const { store, storage } = await createTestApp({ reminders: [completed] });

  await store.dispatch(setReminderDone(PARCEL.id, true));

  expect(readStoredReminders(storage)).toEqual([completed]);
});

it.each([
  ['moveOverdueToToday', moveOverdueToToday(), '2027-01-09'],
  ['moveReminderToTomorrow', moveReminderToTomorrow(PARCEL.id), '2027-01-10'],
])(
  'uses the date at the moment of %s, not that of the last tick',
  async (_name, thunk, dueDate) => {
    const { store, storage } = await createTestApp({
      now: '2027-01-08T23:59',
      reminders: [PARCEL],
    });
    setLocalTime('2027-01-09T00:01');

    await store.dispatch(thunk);

    expect(readStoredReminders(storage)).toMatchObject([{ dueDate }]);
  },
);

it('leaves an overdue reminder that the filter hides out of Move to today', async () => {
  const { store, storage } = await createTestApp({ reminders: [PARCEL, FORM] });
  store.dispatch(filterTextChanged('form'));

  await store.dispatch(moveOverdueToToday());

  expect(readStoredReminders(storage)).toMatchObject([PARCEL, { dueDate: '2027-01-08' }]);
});

describe('undoChanges', () => {
  it('undoes only the changes of its own kind', async () => {
    const { store, storage } = await createTestApp({ reminders: [PARCEL, FORM] });
    await store.dispatch(deleteReminder(PARCEL.id));
    await store.dispatch(moveReminderToTomorrow(FORM.id));

    await store.dispatch(undoChanges('deleted'));

    expect(readStoredReminders(storage)).toMatchObject([
      { deleted: false },
      { dueDate: '2027-01-09' },
    ]);
  });

  it('does not restore a reminder that was deleted after its move', async () => {
    const { store, storage } = await createTestApp({ reminders: [PARCEL] });
    await store.dispatch(moveReminderToTomorrow(PARCEL.id));
    await store.dispatch(deleteReminder(PARCEL.id));

    await store.dispatch(undoChanges('movedToTomorrow'));

    expect(readStoredReminders(storage)).toMatchObject([{ deleted: true }]);
  });

  it('returns a reminder that was moved twice to its first date', async () => {
    const { store, storage } = await createTestApp({ reminders: [PARCEL] });
    await store.dispatch(moveReminderToTomorrow(PARCEL.id));
    await store.dispatch(moveReminderToTomorrow(PARCEL.id));

    await store.dispatch(undoChanges('movedToTomorrow'));

    expect(readStoredReminders(storage)).toMatchObject([{ dueDate: PARCEL.dueDate }]);
  });
});
