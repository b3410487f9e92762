import { v4 as createUuid } from 'uuid';
import { DAY_MS, ISO_DATE_FORMAT, toTimestamp } from '../src/domain/calendar';
import { createReminderFromDraft } from '../src/domain/draft';
import { FREQUENCIES, LEAD_MINUTES } from '../src/domain/reminder';
import type { Reminder } from '../src/domain/reminder';

const PHRASES = [
  'Call the plumber about the kitchen tap',
  'Renew the parking permit at example.org',
  'Pick up the parcel',
  'Забрати посилку з пошти',
  '给房东打电话确认租约',
  'Comprar azúcar y café',
  'Marcar reunião com o condomínio',
  'パスポートの更新を申請する',
  'İlaçları eczaneden al',
  'Réserver le dîner près de la gare',
  'Überweisung für die Straßenreinigung',
  'Pagare l’assicurazione dell’auto',
  'شراء هدية عيد الميلاد',
  '치과 예약 변경하기',
];

const COMPLETED_SHARE = 0.3;
const DATED_SHARE = 0.8;
const TIMED_SHARE = 0.5;
const RECURRING_SHARE = 0.05;
const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 335;
const HISTORY_MS = 365 * DAY_MS;

/** Returns a seeded generator of numbers in [0, 1): the Park–Miller "minimal standard". */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

interface GeneratorOptions {
  count: number;
  /** A positive integer. */
  seed: number;
  nowMs: number;
}

/** Returns reminders in mixed languages and in random order, the same for the same options. */
export function generateReminders({ count, seed, nowMs }: GeneratorOptions): Reminder[] {
  const getRandom = createRandom(seed);
  const getInteger = (limit: number) => Math.floor(getRandom() * limit);
  const pickItem = <Item>(items: readonly Item[]) => items[getInteger(items.length)] as Item;

  return Array.from({ length: count }, (_, index) => {
    const dueMs =
      nowMs + getInteger((PAST_DAY_COUNT + FUTURE_DAY_COUNT) * DAY_MS) - PAST_DAY_COUNT * DAY_MS;
    const dueTimestamp = toTimestamp(dueMs);
    const isDated = getRandom() < DATED_SHARE;
    const isTimed = isDated && getRandom() < TIMED_SHARE;
    const draft = {
      text: `${pickItem(PHRASES)} ${index + 1}`,
      dueDate: isDated ? dueTimestamp.slice(0, ISO_DATE_FORMAT.length) : null,
      dueTime: isTimed ? dueTimestamp.slice(11, 16) : null,
      leadMinutes: isTimed ? pickItem(LEAD_MINUTES) : 0,
      frequency: getRandom() < RECURRING_SHARE ? pickItem(FREQUENCIES) : null,
    };
    const id = createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(256)) });
    const ageMs = getInteger(HISTORY_MS);
    const reminder = createReminderFromDraft(id, draft, nowMs - ageMs);
    if (getRandom() >= COMPLETED_SHARE) return reminder;
    const completedAt = toTimestamp(nowMs - getInteger(ageMs));
    return { ...reminder, done: true, completedAt, updatedAt: completedAt };
  });
}
