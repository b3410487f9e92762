import fc from 'fast-check';
import { DAY_MS } from '../../../src/domain/calendar';

export const DEVICE_COUNT = 3;
/** Three times the timeout of a cloud call. */
export const MAX_CALL_DELAY_MS = 45_000;

// With these limits no tombstone becomes 30 days old on any device's clock.
const MAX_STEP_COUNT = 40;
const MAX_CLOCK_JUMP_MS = DAY_MS / 2;
const MAX_SKEW_MS = 2 * DAY_MS;

/** What happens to one cloud call. */
export type CallFault =
  | { type: 'none' | 'loseResponse' | 'expireTokens' | 'loseZone' | 'switchAccount' }
  | { type: 'delayRequest' | 'delayResponse' | 'duplicateRequest'; delayMs: number };

export type UserAction =
  { type: 'add' | 'undo' } | { type: 'edit' | 'toggleDone' | 'delete'; reminderIndex: number };

export type Fault =
  | { type: 'expireTokens' | 'loseZone' | 'redeliverRecords' }
  | { type: 'setOnline' | 'setForeground' | 'setWritable' | 'setChangeEvents'; isOn: boolean }
  | { type: 'setAccount'; account: 'own' | 'other' | 'none' }
  | { type: 'setSkew'; skewMs: number }
  | { type: 'jumpClock'; durationMs: number }
  | { type: 'injectCallFaults'; callFaults: CallFault[] }
  | { type: 'killAtWrite'; writeIndex: number; isWriteStored: boolean };

interface Step {
  /** The devices on which the event occurs, at the same instant. */
  deviceIndexes: number[];
  event: { action: UserAction } | { fault: Fault };
  /** The time until the next step. */
  delayMs: number;
}

export interface Scenario {
  pageSize: number;
  /** The duration of each cloud call. */
  latencyMs: number;
  steps: Step[];
}

const callFaultArbitrary: fc.Arbitrary<CallFault> = fc.oneof(
  fc.constant({ type: 'none' } as const),
  fc.record({ type: fc.constantFrom('loseResponse', 'expireTokens', 'loseZone', 'switchAccount') }),
  fc.record({
    type: fc.constantFrom('delayRequest', 'delayResponse', 'duplicateRequest'),
    delayMs: fc.constantFrom(1000, 5000, 16_000, MAX_CALL_DELAY_MS),
  }),
);

const actionArbitrary: fc.Arbitrary<UserAction> = fc.oneof(
  fc.record({ type: fc.constantFrom('add', 'undo') }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('edit', 'toggleDone', 'delete'),
      reminderIndex: fc.nat(1),
    }),
  },
);

const faultArbitrary: fc.Arbitrary<Fault> = fc.oneof(
  fc.record({ type: fc.constantFrom('expireTokens', 'loseZone', 'redeliverRecords') }),
  fc.record({ type: fc.constant('setOnline'), isOn: fc.boolean() }),
  fc.record({
    type: fc.constantFrom('setForeground', 'setWritable', 'setChangeEvents'),
    isOn: fc.boolean(),
  }),
  fc.record({
    type: fc.constant('setAccount'),
    account: fc.oneof(fc.constant('own'), fc.constantFrom('own', 'other', 'none')),
  }),
  fc.oneof(
    fc.record({
      type: fc.constant('setSkew'),
      skewMs: fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }),
    }),
    fc.record({ type: fc.constant('jumpClock'), durationMs: fc.nat(MAX_CLOCK_JUMP_MS) }),
  ),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('injectCallFaults'),
      callFaults: fc.array(callFaultArbitrary, { minLength: 1, maxLength: 5 }),
    }),
  },
  fc.record({
    type: fc.constant('killAtWrite'),
    writeIndex: fc.nat(4),
    isWriteStored: fc.boolean(),
  }),
);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  deviceIndexes: fc.uniqueArray(fc.nat(DEVICE_COUNT - 1), { minLength: 1, maxLength: 2 }),
  event: fc.oneof(fc.record({ action: actionArbitrary }), fc.record({ fault: faultArbitrary })),
  // Most steps overlap the previous step's sync run.
  delayMs: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(0, 600, 1000) },
    fc.constantFrom(3000, 20_000),
  ),
});

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  pageSize: fc.constantFrom(200, 3, 1),
  latencyMs: fc.constantFrom(0, 400, 2000),
  steps: fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
});
