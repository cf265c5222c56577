import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {
  addTradies,
  deleteTrade,
  mergeBackup,
  replaceCollections,
} from '../actions';

const clearQueryAndFilter = state => {
  state.query = '';
  state.tradeFilter = [];
};

/** The Directory's view options. `sortOrder` is 'name', 'trade', 'rating' or 'lastJob'. */
const directorySlice = createSlice({
  name: 'directory',
  initialState: {query: '', tradeFilter: [], sortOrder: 'name'},
  reducers: {
    setQuery: (state, action) => {
      state.query = action.payload;
    },
    setTradeFilter: (state, action) => {
      state.tradeFilter = action.payload;
    },
    setSortOrder: (state, action) => {
      state.sortOrder = action.payload;
    },
    clearFilters: clearQueryAndFilter,
  },
  extraReducers: builder =>
    builder
      .addCase(deleteTrade, (state, {payload}) => {
        state.tradeFilter = state.tradeFilter.filter(id => id !== payload.id);
      })
      // An earlier search or filter must not hide tradies that were just added.
      .addMatcher(
        isAnyOf(addTradies, mergeBackup, replaceCollections),
        clearQueryAndFilter,
      ),
  selectors: {
    selectQuery: state => state.query,
    selectTradeFilter: state => state.tradeFilter,
    selectSortOrder: state => state.sortOrder,
  },
});

export const {clearFilters, setQuery, setSortOrder, setTradeFilter} =
  directorySlice.actions;
export const {selectQuery, selectSortOrder, selectTradeFilter} =
  directorySlice.selectors;

export default directorySlice.reducer;
