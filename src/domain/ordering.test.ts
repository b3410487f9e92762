import { buildId, buildReminder } from '../../test/buildReminder';
import { compareByCompletion, compareBySchedule } from './ordering';

const EARLIER = '2027-01-02T08:00:00.000Z';
const LATER = '2027-01-03T08:00:00.000Z';
const dueDate = '2027-01-08';

/** Returns the signs for both argument orders. The ids alone would put `second` first. */
function getComparisonSigns(compare, firstFields, secondFields) {
  const first = buildReminder({ id: buildId(2), ...firstFields });
  const second = buildReminder({ id: buildId(1), ...secondFields });
  return [Math.sign(compare(first, second)), Math.sign(compare(second, first))];
}

it.each([
  ['an earlier date', { dueDate }, { dueDate: '2027-01-09', dueTime: '00:00' }],
  ['a dated row', { dueDate: '2099-01-01' }, { dueDate: null }],
  ['an earlier time', { dueDate, dueTime: '09:00' }, { dueDate, dueTime: '18:00' }],
  ['a timed row', { dueDate, dueTime: '23:59', createdAt: LATER }, { dueDate }],
  ['the older untimed row', { dueDate, createdAt: EARLIER }, { dueDate, createdAt: LATER }],
  ['the older undated row', { createdAt: EARLIER, updatedAt: LATER }, { createdAt: LATER }],
  ['the lower id in a tie', { id: buildId(1) }, { id: buildId(2) }],
])('orders open reminders with %s first', (_description, first, second) => {
  expect(getComparisonSigns(compareBySchedule, first, second)).toEqual([-1, 1]);
});

it.each([
  ['the later completedAt', { completedAt: LATER }, { completedAt: EARLIER, updatedAt: LATER }],
  ['a later updatedAt in place of completedAt', { updatedAt: LATER }, { completedAt: EARLIER }],
  ['the lower id in a tie', { id: buildId(1) }, { id: buildId(2) }],
])('orders completed reminders with %s first', (_description, first, second) => {
  expect(getComparisonSigns(compareByCompletion, first, second)).toEqual([-1, 1]);
});
