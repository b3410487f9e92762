import fc from 'fast-check';
import { buildDraft } from '../../test/buildDraft';
import { buildId, buildReminder } from '../../test/buildReminder';
import {
  applyDraft,
  createReminderFromDraft,
  getDefaultTime,
  hasDraftChanged,
  patchDraft,
  toDraft,
} from './draft';
import { createTombstone } from './reminderEdits';
import { findInvalidField } from './reminderSchema';

const NOW = '2027-01-08T10:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const RULE = { frequency: 'monthly', startDate: '2027-01-31', dueTime: '09:00', leadMinutes: 15 };
const MONTHLY = buildReminder({
  text: 'Pay rent',
  dueDate: '2027-02-28',
  dueTime: '09:00',
  leadMinutes: 15,
  recurrenceRule: RULE,
});
const DRAFT = toDraft(MONTHLY);

/** Edits `opened` with `patch`, and saves onto `current`, the version at the time of Save. */
function saveEdit(opened, patch, current = opened) {
  const initialDraft = toDraft(opened);
  return applyDraft(current, initialDraft, patchDraft(initialDraft, patch), NOW_MS);
}

describe('patchDraft', () => {
  it('keeps only the text when the date is cleared', () => {
    expect(patchDraft(DRAFT, { dueDate: null })).toEqual(buildDraft({ text: 'Pay rent' }));
  });

  it('clears the lead with the time', () => {
    expect(patchDraft(DRAFT, { dueTime: null })).toEqual({
      ...DRAFT,
      dueTime: null,
      leadMinutes: 0,
    });
  });

  it.each([
    ['0999-12-31', '1000-01-01'],
    ['9000-01-01', '8999-12-31'],
  ])('clamps the dueDate %s to %s', (dueDate, expected) => {
    expect(patchDraft(DRAFT, { dueDate }).dueDate).toBe(expected);
  });

  it('leads to a valid reminder after any sequence of patches', () => {
    const patches = fc.constantFrom(
      { dueDate: null },
      { dueDate: '2027-01-09' },
      { dueTime: null },
      { dueTime: '18:00' },
      { leadMinutes: 30 },
      { frequency: null },
      { frequency: 'daily' },
    );
    const property = fc.property(fc.array(patches), (sequence) => {
      const saved = applyDraft(MONTHLY, DRAFT, sequence.reduce(patchDraft, DRAFT), NOW_MS);

      expect(findInvalidField(saved)).toBeNull();
    });

    fc.assert(property, { seed: 1 });
  });
});

it.each([
  ['2027-01-08', '08:00', '09:00'],
  ['2027-01-08', '10:59', '11:00'],
  ['2027-01-08', '23:10', '23:59'],
  ['2027-01-09', '23:10', '09:00'],
])('defaults the time for %s, at %s on 8 January, to %s', (dueDate, time, expected) => {
  expect(getDefaultTime(dueDate, { date: '2027-01-08', time })).toBe(expected);
});

it.each([
  [{}, false],
  [{ text: ' Pay rent\n' }, false],
  [{ text: 'Pay the rent' }, true],
  [{ dueDate: '2027-03-01' }, true],
  [{ dueTime: '18:00' }, true],
  [{ leadMinutes: 0 }, true],
  [{ frequency: null }, true],
])('counts the patch %j as a change: %s', (patch, expected) => {
  expect(hasDraftChanged(DRAFT, patchDraft(DRAFT, patch))).toBe(expected);
});

describe('createReminderFromDraft', () => {
  it('creates an open reminder with the trimmed text', () => {
    const id = buildId(1);

    expect(createReminderFromDraft(id, buildDraft({ text: ' Parcel\n' }), NOW_MS)).toEqual(
      buildReminder({ id, text: 'Parcel', createdAt: NOW, updatedAt: NOW }),
    );
  });

  it('starts a series at the schedule of the draft', () => {
    const { recurrenceRule } = createReminderFromDraft(buildId(1), DRAFT, NOW_MS);

    expect(recurrenceRule).toEqual({ ...RULE, startDate: '2027-02-28' });
  });
});

describe('applyDraft on the 28 February occurrence of a series from 31 January', () => {
  it.each([
    [{ text: 'Pay the rent' }, RULE],
    [{ dueTime: '18:00' }, { ...RULE, dueTime: '18:00' }],
    [{ leadMinutes: 60 }, { ...RULE, leadMinutes: 60 }],
    [{ dueDate: '2027-03-01' }, { ...RULE, startDate: '2027-03-01' }],
    [{ frequency: 'weekly' }, { ...RULE, frequency: 'weekly', startDate: '2027-02-28' }],
    [{ frequency: null }, undefined],
    [{ dueDate: null }, undefined],
  ])('updates the rule for the patch %j', (patch, expected) => {
    expect(saveEdit(MONTHLY, patch).recurrenceRule).toEqual(expected);
  });

  it('keeps the time of the series when a move cleared that of the occurrence', () => {
    const moved = { ...MONTHLY, dueTime: null, leadMinutes: 0 };

    const { recurrenceRule } = saveEdit(moved, { dueDate: '2027-03-01' });

    expect(recurrenceRule).toEqual({ ...RULE, startDate: '2027-03-01' });
  });
});

describe('applyDraft on a reminder that changed since the Editor opened', () => {
  const current = {
    ...saveEdit(MONTHLY, { text: 'Remote', dueDate: '2027-03-05', dueTime: '20:00' }),
    updatedAt: '2027-01-08T09:00:00.000Z',
  };

  it('writes only the text when the user changed the text', () => {
    const saved = saveEdit(MONTHLY, { text: 'Local' }, current);

    expect(saved).toEqual({ ...current, text: 'Local', updatedAt: NOW });
  });

  it('writes only the text of a reminder that has a lead without a time', () => {
    const saved = saveEdit(buildReminder({ leadMinutes: 30 }), { text: 'Local' }, current);

    expect(saved).toEqual({ ...current, text: 'Local', updatedAt: NOW });
  });

  it('writes the whole schedule, rule included, when the user changed a part of it', () => {
    expect(saveEdit(MONTHLY, { dueDate: '2027-03-01' }, current)).toEqual({
      ...MONTHLY,
      text: 'Remote',
      dueDate: '2027-03-01',
      recurrenceRule: { ...RULE, startDate: '2027-03-01' },
      updatedAt: NOW,
    });
  });

  it('restores a deleted reminder', () => {
    const saved = saveEdit(MONTHLY, {}, createTombstone(MONTHLY, NOW_MS));

    expect(saved).toEqual({ ...MONTHLY, updatedAt: '2027-01-08T10:00:00.001Z' });
  });
});
