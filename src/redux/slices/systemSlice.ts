import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createClock } from '../../domain/clock';
import type { Clock } from '../../domain/clock';
import type { Language } from '../../domain/language';

/** What the app last read from the device. */
interface SystemState {
  clock: Clock;
  language: Language;
}

export const systemSlice = createSlice({
  name: 'system',
  initialState: (): SystemState => ({ clock: createClock(0, 'UTC'), language: 'en' }),
  reducers: {
    clockChanged(state, action: PayloadAction<Clock>) {
      state.clock = action.payload;
    },
    systemLanguageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
});

export const { clockChanged, systemLanguageChanged } = systemSlice.actions;
