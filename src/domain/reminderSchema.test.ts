import { buildReminder } from '../../test/buildReminder';
import { findInvalidField, isReminder } from './reminderSchema';

const reminder = buildReminder({ dueDate: '2027-01-09', dueTime: '09:30' });
const rule = { frequency: 'daily', startDate: '2027-01-09', dueTime: null, leadMinutes: 0 };

it.each([
  { dueDate: '2028-02-29' },
  { dueDate: '1000-01-01' },
  { dueDate: '8999-12-31' },
  { dueDate: null, dueTime: null },
  { dueTime: '00:00' },
  { dueTime: '23:59', leadMinutes: 60 },
  { snoozedUntil: '2027-01-09T23:59:59.999Z' },
  { recurrenceRule: rule },
  { fieldOfLaterVersion: 1 },
])('accepts %j', (fields) => {
  expect(isReminder({ ...reminder, ...fields })).toBe(true);
});

it.each([
  ['id', 'ABCDEF01-2345-4678-9ABC-DEF012345678'],
  ['id', `${reminder.id}\n`],
  ['text', ' '],
  ['text', 7],
  ['dueDate', undefined],
  ['dueDate', '2027-02-29'],
  ['dueDate', '2027-13-01'],
  ['dueDate', '2027-01-00'],
  ['dueDate', '0027-01-09'],
  ['dueDate', '0999-12-31'],
  ['dueDate', '9000-01-01'],
  ['dueDate', '9999-12-31'],
  ['dueTime', '9:30'],
  ['dueTime', '24:00'],
  ['dueTime', '12:60'],
  ['leadMinutes', '15'],
  ['done', 0],
  ['completedAt', '2027-01-08'],
  ['createdAt', '2027-02-30T08:00:00.000Z'],
  ['updatedAt', '2027-01-08T08:00:00Z'],
  ['deleted', null],
  ['deletedAt', ''],
  ['snoozedUntil', null],
  ['recurrenceRule', { ...rule, frequency: 'hourly' }],
  ['recurrenceRule', { ...rule, startDate: null }],
  ['recurrenceRule', { ...rule, dueTime: '25:00' }],
  ['recurrenceRule', { ...rule, leadMinutes: 5 }],
])('finds %s invalid for the value %j', (field, value) => {
  expect(findInvalidField({ ...reminder, [field]: value })).toBe(field);
});

it.each([
  ['dueTime', '09:30'],
  ['recurrenceRule', rule],
])('finds %s invalid without a dueDate', (field, value) => {
  expect(findInvalidField({ ...buildReminder(), [field]: value })).toBe(field);
});

it.each([
  [1000, true],
  [1001, false],
])('for a text of %i emoji returns %s', (codePointCount, expected) => {
  expect(isReminder({ ...reminder, text: '🎉'.repeat(codePointCount) })).toBe(expected);
});

it.each([[null], ['text'], [[reminder]]])('rejects the non-object %j', (value) => {
  expect(isReminder(value)).toBe(false);
});
