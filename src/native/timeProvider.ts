import { getTimeZone } from 'react-native-localize';
import type { TimeProvider } from '../platform/TimeProvider';

export const timeProvider: TimeProvider = { getNowMs: () => Date.now(), getTimeZone };
