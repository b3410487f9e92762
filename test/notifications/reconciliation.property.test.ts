import fc from 'fast-check';
import { MINUTE_MS, addDays } from '../../src/domain/calendar';
import { createReminderFromDraft } from '../../src/domain/draft';
import { FREQUENCIES, LEAD_MINUTES } from '../../src/domain/reminder';
import {
  addReminder,
  deleteReminder,
  setReminderDone,
} from '../../src/redux/thunks/reminderThunks';
import { buildDraft } from '../buildDraft';
import { buildId } from '../buildReminder';
import {
  createTestApp,
  flushPromises,
  readStoredReminders,
  restartTestApp,
} from '../createTestApp';
import { editReminder } from '../editReminder';
import { getExpectedAlerts } from './getExpectedAlerts';
import { bringToForeground } from './notificationSteps';

const WINDOW_SIZE = 50;
const TIME_ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
/** Shortly before the end of a month or a daylight saving change. */
const START_DATES = ['2027-01-29', '2027-03-12', '2027-03-26', '2027-10-29', '2028-02-27'];
const DUE_TIMES = ['00:00', '00:15', '02:30', '03:00', '09:00', '10:30', '18:45', '23:59'];

const draftArbitrary = fc.record({
  text: fc.constantFrom('Parcel', 'Form', 'Dentist'),
  dayOffset: fc.option(fc.integer({ min: -3, max: 9 }), { freq: 10 }),
  dueTime: fc.option(fc.constantFrom(...DUE_TIMES)),
  leadMinutes: fc.constantFrom(...LEAD_MINUTES),
  frequency: fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, fc.constantFrom(...FREQUENCIES)),
});

function toDraft({ text, dayOffset, dueTime, leadMinutes, frequency }, today) {
  if (dayOffset === null) return buildDraft({ text });
  const dueDate = addDays(today, dayOffset);
  return { text, dueDate, dueTime, leadMinutes: dueTime ? leadMinutes : 0, frequency };
}

/** Every fifth one is snoozed, so that snoozes occur on past and distant due dates too. */
function buildInitialReminder(draft, index, startDate) {
  const reminder = createReminderFromDraft(buildId(index), toDraft(draft, startDate), index);
  const isSnoozed = index % 5 === 0 && reminder.dueDate !== null;
  return isSnoozed ? { ...reminder, snoozedUntil: `${startDate}T14:00:00.000Z` } : reminder;
}

function pickItem(items, index) {
  return items[index % items.length];
}

/** Each takes the run and one generated step, and uses the parts of the step that it needs. */
const STEPS = {
  add: ({ app }, { draft }) => app.store.dispatch(addReminder(draft)),
  edit: ({ app }, { reminder, draft }) => editReminder(app, reminder.id, draft),
  editText: ({ app }, { reminder, draft }) => editReminder(app, reminder.id, { text: draft.text }),
  toggleDone: ({ app }, { reminder }) =>
    app.store.dispatch(setReminderDone(reminder.id, !reminder.done)),
  delete: ({ app }, { reminder }) => app.store.dispatch(deleteReminder(reminder.id)),
  async pressButton({ app: { scheduler } }, { index, button }) {
    const delivered = scheduler.getDelivered();
    const notification = pickItem(delivered, index) ?? pickItem(scheduler.getScheduled(), index);
    if (notification) await scheduler.fireAction(button, notification);
  },
  async changeClock({ app }, { shiftMinutes }) {
    jest.setSystemTime(Date.now() + shiftMinutes * MINUTE_MS);
    await bringToForeground(app);
  },
  async changeTimeZone({ app }, { timeZone }) {
    app.timeProvider.timeZone = timeZone;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  },
  async restart(run, { shiftMinutes }) {
    jest.setSystemTime(Date.now() + shiftMinutes * MINUTE_MS);
    run.app = await restartTestApp(run.app);
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  index: fc.nat(999),
  draft: draftArbitrary,
  button: fc.constantFrom('done', 'snooze', 'tomorrow'),
  shiftMinutes: fc.oneof(fc.nat(60), fc.integer({ min: -1440, max: 4320 })),
  timeZone: fc.constantFrom(...TIME_ZONES),
});

async function runStep(run, step) {
  const { store, storage } = run.app;
  const draft = toDraft(step.draft, store.getState().system.clock.date);
  const reminder = pickItem(readStoredReminders(storage), step.index);
  await STEPS[step.name](run, { ...step, draft, reminder });
  await flushPromises();
}

function formatAlerts(alerts) {
  return alerts
    .map(({ alertTimeMs, reminderId, title }) =>
      [new Date(alertTimeMs).toISOString(), reminderId, title].join(' '),
    )
    .sort();
}

/** Returns the future scheduled alerts, and the earliest 50 that the oracle expects. */
function getAlertSets({ scheduler, storage, timeProvider }) {
  const future = scheduler.getScheduled().filter(({ alertTimeMs }) => alertTimeMs > Date.now());
  const isScheduled = ({ alertTimeMs, reminderId }) =>
    future.some((other) => other.alertTimeMs === alertTimeMs && other.reminderId === reminderId);
  // Any of the alerts that tie for 50th is right, so the scheduled ones sort first.
  const expected = getExpectedAlerts(
    readStoredReminders(storage),
    Date.now(),
    timeProvider.timeZone,
  )
    .sort(
      (first, second) =>
        first.alertTimeMs - second.alertTimeMs ||
        Number(isScheduled(second)) - Number(isScheduled(first)),
    )
    .slice(0, WINDOW_SIZE);
  return { scheduled: formatAlerts(future), expected: formatAlerts(expected) };
}

it.each([
  { minLength: 1, maxLength: 6, numRuns: 60 },
  { minLength: 51, maxLength: 130, numRuns: 12 },
])(
  'schedules exactly the expected alerts after each step, from $minLength to $maxLength reminders',
  async ({ minLength, maxLength, numRuns }) => {
    const scenarioArbitrary = fc.record({
      startDate: fc.constantFrom(...START_DATES),
      timeZone: fc.constantFrom(...TIME_ZONES),
      isAndroid: fc.boolean(),
      drafts: fc.array(draftArbitrary, { minLength, maxLength, size: 'max' }),
      steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
    });

    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { startDate, timeZone, isAndroid, drafts, steps } = scenario;
      jest.clearAllTimers();
      const reminders = drafts.map((draft, index) => buildInitialReminder(draft, index, startDate));
      const run = { app: await createTestApp({ now: `${startDate}T08:00`, timeZone, reminders }) };
      run.app.scheduler.requiresRescheduleOnLaunch = isAndroid;
      run.app.scheduler.deliveryDelayMs = isAndroid ? 10 * MINUTE_MS : 0;

      for (const step of steps) {
        await runStep(run, step);

        const { scheduled, expected } = getAlertSets(run.app);
        expect(scheduled).toEqual(expected);
      }
    });

    await fc.assert(property, { seed: 20270108, numRuns });
  },
);
