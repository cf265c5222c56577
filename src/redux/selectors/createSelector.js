import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

// Keeps only the latest result. The default memoizer would retain a result
// list for every search query typed since the data last changed.
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
