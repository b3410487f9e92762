import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

interface ListState {
  filterText: string;
  /** The row that the list must scroll into view. */
  scrollTargetId: string | null;
  /** The row that keyboard commands act on. */
  selectedId: string | null;
  /** The row that is being swiped or shows its swipe actions. */
  swipedId: string | null;
}

const initialState: ListState = {
  filterText: '',
  scrollTargetId: null,
  selectedId: null,
  swipedId: null,
};

export const listSlice = createSlice({
  name: 'list',
  initialState,
  reducers: {
    filterTextChanged(state, action: PayloadAction<string>) {
      state.filterText = action.payload;
    },
    scrollTargetChanged(state, action: PayloadAction<string | null>) {
      state.scrollTargetId = action.payload;
    },
    rowSelected(state, action: PayloadAction<string | null>) {
      state.selectedId = action.payload;
      state.scrollTargetId = action.payload ?? state.scrollTargetId;
    },
    swipeStarted(state, action: PayloadAction<string>) {
      state.swipedId = action.payload;
    },
    swipeEnded(state, action: PayloadAction<string>) {
      if (state.swipedId === action.payload) state.swipedId = null;
    },
  },
});

export const { filterTextChanged, scrollTargetChanged, rowSelected, swipeStarted, swipeEnded } =
  listSlice.actions;
