import { buildReminder } from '../../test/buildReminder';
import { completeReminder, getSuccessorId, reopenReminder } from './completion';
import { compareVersions } from './conflicts';
import { createTombstone, updateReminder } from './reminderEdits';

const NOW = '2027-01-08T10:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const WEEKLY = buildReminder({
  dueDate: '2027-01-08',
  dueTime: '18:00',
  leadMinutes: 15,
  createdAt: '2027-01-01T08:00:00.000Z',
  updatedAt: '2027-01-05T08:00:00.000Z',
  recurrenceRule: {
    frequency: 'weekly',
    startDate: '2027-01-01',
    dueTime: '18:00',
    leadMinutes: 15,
  },
});

function buildContext(...storedReminders) {
  return {
    nowMs: NOW_MS,
    now: { date: '2027-01-08', time: '10:00' },
    findReminder: (id) => storedReminders.find((reminder) => reminder.id === id),
  };
}

it('derives the successor id that every version of the app derives', () => {
  // The expected value comes from Python's uuid.uuid5.
  expect(getSuccessorId('00000000-0000-4000-8000-000000000001')).toBe(
    'cfe37709-aaf2-5e66-9360-b7036288fb82',
  );
});

describe('completeReminder', () => {
  it('changes only the reminder when it does not repeat', () => {
    const reminder = buildReminder({ dueDate: '2027-01-08' });

    expect(completeReminder(reminder, buildContext())).toEqual([
      { ...reminder, done: true, completedAt: NOW, updatedAt: NOW },
    ]);
  });

  it('creates an open successor whose timestamps equal the createdAt of its predecessor', () => {
    const [, successor] = completeReminder(WEEKLY, buildContext());

    expect(successor).toEqual({
      ...WEEKLY,
      id: getSuccessorId(WEEKLY.id),
      dueDate: '2027-01-15',
      createdAt: '2027-01-01T08:00:00.000Z',
      updatedAt: '2027-01-01T08:00:00.000Z',
    });
  });

  it('gives the successor of a moved occurrence the schedule of the series', () => {
    const moved = { ...WEEKLY, dueDate: '2027-01-09', dueTime: null, leadMinutes: 0 };

    const [, successor] = completeReminder(moved, buildContext());

    expect(successor).toMatchObject({ dueDate: '2027-01-15', dueTime: '18:00', leadMinutes: 15 });
  });

  it('does not pass a snooze on to the successor', () => {
    const [, successor] = completeReminder({ ...WEEKLY, snoozedUntil: NOW }, buildContext());

    expect(successor.snoozedUntil).toBeUndefined();
  });

  it('creates a successor that loses to a copy edited earlier on another device', () => {
    const [, successor] = completeReminder(WEEKLY, buildContext());

    const editedCopy = updateReminder(successor, { text: 'Edited' }, NOW_MS - 60_000);

    expect(compareVersions(successor, editedCopy)).toBeLessThan(0);
  });

  it('leaves an existing successor alone', () => {
    const existing = buildReminder({ id: getSuccessorId(WEEKLY.id) });

    expect(completeReminder(WEEKLY, buildContext(existing))).toMatchObject([{ id: WEEKLY.id }]);
  });

  it('dates a successor 1 ms after its own tombstone', () => {
    const tombstone = createTombstone(buildReminder({ id: getSuccessorId(WEEKLY.id) }), NOW_MS);

    const [, successor] = completeReminder(WEEKLY, buildContext(tombstone));

    expect(successor).toMatchObject({
      deleted: false,
      createdAt: '2027-01-08T10:00:00.001Z',
      updatedAt: '2027-01-08T10:00:00.001Z',
    });
  });
});

describe('reopenReminder', () => {
  const [completed, successor] = completeReminder(WEEKLY, buildContext());

  it('clears the completion in a newer version', () => {
    expect(reopenReminder(completed, buildContext())).toEqual([
      { ...WEEKLY, updatedAt: '2027-01-08T10:00:00.001Z' },
    ]);
  });

  it('deletes an unedited successor', () => {
    const [, tombstone] = reopenReminder(completed, buildContext(successor));

    expect(tombstone).toMatchObject({ id: successor.id, deleted: true });
  });

  it('deletes an unedited successor that replaced its own tombstone', () => {
    const [, recreated] = completeReminder(
      WEEKLY,
      buildContext(createTombstone(successor, NOW_MS)),
    );

    const [, tombstone] = reopenReminder(completed, buildContext(recreated));

    expect(tombstone).toMatchObject({ id: successor.id, deleted: true });
  });

  it.each([{ text: 'Edited' }, { done: true }, { deleted: true }])(
    'leaves a successor alone after the change %j',
    (patch) => {
      const context = buildContext(updateReminder(successor, patch, NOW_MS));

      expect(reopenReminder(completed, context)).toMatchObject([{ id: WEEKLY.id }]);
    },
  );
});
