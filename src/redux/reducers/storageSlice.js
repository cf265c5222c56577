import {createSlice} from '@reduxjs/toolkit';

/**
 * `status` is one of:
 * - 'loading': the documents are being read.
 * - 'empty': a new installation; no document has been written.
 * - 'ready': memory equals the stored documents.
 * - 'unreadable': a read failed or a document is corrupt.
 * - 'newerVersion': a later version of the app wrote the documents.
 */
const storageSlice = createSlice({
  name: 'storage',
  initialState: {status: 'loading'},
  reducers: {
    setStorageStatus: (state, action) => {
      state.status = action.payload;
    },
  },
  selectors: {
    selectStorageStatus: state => state.status,
    selectIsLoaded: ({status}) => status === 'empty' || status === 'ready',
  },
});

export const {setStorageStatus} = storageSlice.actions;
export const {selectIsLoaded, selectStorageStatus} = storageSlice.selectors;

export default storageSlice.reducer;
