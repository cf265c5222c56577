import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {selectStorageStatus} from '~redux/reducers/storageSlice';
import {removeCachedBackups} from '~redux/thunks/backup';
import {loadCollections} from '~redux/thunks/loadCollections';
import {
  refreshNotificationPermission,
  syncNotifications,
} from '~redux/thunks/notifications';
import useForegroundEffect from './useForegroundEffect';

// After this long, the loading screen replaces the splash.
const MAX_SPLASH_MS = 1500;

/** Runs the launch and foreground work. Returns the storage status. */
const useAppLifecycle = () => {
  const dispatch = useDispatch();
  const {splash} = useServices();
  const status = useSelector(selectStorageStatus);
  const isLoading = status === 'loading';

  useEffect(() => {
    dispatch(loadCollections());
    dispatch(refreshNotificationPermission());
    dispatch(removeCachedBackups());
  }, [dispatch]);

  useEffect(() => {
    const timer = setTimeout(splash.hide, isLoading ? MAX_SPLASH_MS : 0);
    return () => clearTimeout(timer);
  }, [isLoading, splash]);

  useForegroundEffect(() => {
    dispatch(refreshNotificationPermission());
    dispatch(syncNotifications());
  });

  return status;
};

export default useAppLifecycle;
