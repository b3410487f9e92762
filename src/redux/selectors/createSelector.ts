import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** Keeps one result. The default memoizer would retain a whole list for each filter text. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
