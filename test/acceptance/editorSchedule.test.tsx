import { fireEvent, screen } from '@testing-library/react-native';
import { buildReminder } from '../buildReminder';
import { readStoredReminders, setLocalTime } from '../createTestApp';
import { renderApp } from '../renderApp';
import { enterText, pressControl } from './userActions';

const UNDATED = { dueDate: null, dueTime: null, leadMinutes: 0 };
const DATED = { ...UNDATED, dueDate: '2027-01-20' };
const TIMED = { ...DATED, dueTime: '15:00', leadMinutes: 30 };

/** Returns a function that presses Save and resolves to the stored schedule. */
async function openEditor(schedule, options = {}) {
  const reminders = [buildReminder({ text: 'Parcel', ...schedule })];
  const { storage } = await renderApp({ reminders, ...options });
  await pressControl('button', 'Edit Parcel');
  return async () => {
    await pressControl('button', 'Save');
    const [{ dueDate, dueTime, leadMinutes }] = readStoredReminders(storage);
    return { dueDate, dueTime, leadMinutes };
  };
}

it('selects the chips of the stored schedule', async () => {
  await openEditor({ dueDate: '2027-01-09', dueTime: '15:00', leadMinutes: 45 });

  const chips = screen.getAllByRole('radio', { checked: true });

  expect(chips.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Tomorrow',
    'Pick a time',
    '45 min before',
  ]);
});

describe('date', () => {
  it('starts at today when it is switched on', async () => {
    const saveSchedule = await openEditor(UNDATED);

    await pressControl('switch', 'Date');

    expect(await saveSchedule()).toEqual({ ...UNDATED, dueDate: '2027-01-08' });
  });

  it.each([
    ['Tomorrow', '2027-01-09'],
    ['Pick a date', '2027-01-08'],
  ])('is switched on by the chip "%s"', async (label, dueDate) => {
    const saveSchedule = await openEditor(UNDATED);

    await pressControl('radio', label);

    expect(await saveSchedule()).toEqual({ ...UNDATED, dueDate });
  });

  it('clears the whole schedule when it is switched off', async () => {
    const saveSchedule = await openEditor(TIMED);

    await pressControl('switch', 'Date');

    expect(await saveSchedule()).toEqual(UNDATED);
  });

  it.each([
    ['Today', '2027-01-08'],
    ['Tomorrow', '2027-01-09'],
    ['Next week', '2027-01-15'],
  ])('is set by the chip "%s" to %s', async (label, dueDate) => {
    const saveSchedule = await openEditor(TIMED);

    await pressControl('radio', label);

    expect(await saveSchedule()).toEqual({ ...TIMED, dueDate });
  });

  it('is the new day when Today is pressed after midnight', async () => {
    const saveSchedule = await openEditor(DATED, { now: '2027-01-08T23:59' });
    setLocalTime('2027-01-09T00:01');

    await pressControl('radio', 'Today');

    expect(await saveSchedule()).toMatchObject({ dueDate: '2027-01-09' });
  });

  it('is set by the picker', async () => {
    const saveSchedule = await openEditor(DATED, { timeZone: 'America/New_York' });
    await pressControl('radio', 'Pick a date');

    await enterText('date picker', '2027-07-20');

    expect(await saveSchedule()).toMatchObject({ dueDate: '2027-07-20' });
  });
});

describe('time', () => {
  it('is disabled without a date', async () => {
    await openEditor(UNDATED);

    expect(screen.getByRole('switch', { name: 'Time' })).toBeDisabled();
  });

  it('starts at the next full hour when it is switched on for today', async () => {
    const saveSchedule = await openEditor({ dueDate: '2027-01-08' }, { now: '2027-01-08T14:20' });

    await pressControl('switch', 'Time');

    expect(await saveSchedule()).toMatchObject({ dueTime: '15:00' });
  });

  it('leaves only the date when it is switched off', async () => {
    const saveSchedule = await openEditor(TIMED);

    await pressControl('switch', 'Time');

    expect(await saveSchedule()).toEqual(DATED);
  });

  it.each([
    ['24h', '18:00'],
    ['12h', '6:00 PM'],
  ])('is set to 18:00 by the %s chip "%s"', async (clock, label) => {
    const saveSchedule = await openEditor(TIMED, { settings: { clock } });

    await pressControl('radio', label);

    expect(await saveSchedule()).toEqual({ ...TIMED, dueTime: '18:00' });
  });

  it('is set by the picker', async () => {
    const saveSchedule = await openEditor(TIMED);
    await pressControl('radio', 'Pick a time');

    await enterText('time picker', '00:30');

    expect(await saveSchedule()).toEqual({ ...TIMED, dueTime: '00:30' });
  });
});

describe('a picker', () => {
  it.each([
    ['date', '2027-01-20'],
    ['time', '15:00'],
  ])('opens at the %s of the draft', async (mode, expected) => {
    await openEditor(TIMED);

    await pressControl('radio', `Pick a ${mode}`);

    expect(screen.getByLabelText(`${mode} picker`)).toHaveDisplayValue(expected);
  });

  it('opens again after it closed itself', async () => {
    await openEditor(DATED);
    await pressControl('radio', 'Pick a date');
    fireEvent(screen.getByLabelText('date picker'), 'close');

    await pressControl('radio', 'Pick a date');

    expect(screen.getByLabelText('date picker')).toBeOnTheScreen();
  });

  it('closes when a preset is pressed', async () => {
    await openEditor(DATED);
    await pressControl('radio', 'Pick a date');

    await pressControl('radio', 'Tomorrow');

    expect(screen.queryByLabelText('date picker')).not.toBeOnTheScreen();
  });
});

describe('lead time', () => {
  it('is not offered without a time', async () => {
    await openEditor(DATED);

    expect(screen.queryAllByRole('radio', { name: /min before/ })).toHaveLength(0);
  });

  it.each([
    ['None', 0],
    ['15 min before', 15],
    ['60 min before', 60],
  ])('is set by the chip "%s"', async (label, leadMinutes) => {
    const saveSchedule = await openEditor(TIMED);

    await pressControl('radio', label);

    expect(await saveSchedule()).toEqual({ ...TIMED, leadMinutes });
  });

  it.each([
    ['15 min before', 'At 10:15'],
    ['45 min before', 'This time has passed, so no alert will be sent'],
  ])('of "%s" for 10:30 shows "%s" at 10:00', async (label, expected) => {
    await openEditor({ dueDate: '2027-01-08', dueTime: '10:30' });

    await pressControl('radio', label);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
