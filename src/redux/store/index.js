import {configureStore} from '@reduxjs/toolkit';
import {createTaskQueue} from '~utils/taskQueue';
import collectionsReducer from '../reducers/collectionsReducer';
import directoryReducer from '../reducers/directorySlice';
import notificationsReducer from '../reducers/notificationsSlice';
import storageReducer from '../reducers/storageSlice';

export const createStore = services =>
  configureStore({
    reducer: {
      collections: collectionsReducer,
      directory: directoryReducer,
      notifications: notificationsReducer,
      storage: storageReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: {
            services,
            writeQueue: createTaskQueue(),
            notificationQueue: createTaskQueue(),
          },
        },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
