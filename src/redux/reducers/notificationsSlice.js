import {createSlice} from '@reduxjs/toolkit';

/** `permission` is 'undetermined', 'granted' or 'denied'. */
const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {permission: 'undetermined'},
  reducers: {
    setNotificationPermission: (state, action) => {
      state.permission = action.payload;
    },
  },
  selectors: {
    selectNotificationPermission: state => state.permission,
  },
});

export const {setNotificationPermission} = notificationsSlice.actions;
export const {selectNotificationPermission} = notificationsSlice.selectors;

export default notificationsSlice.reducer;
