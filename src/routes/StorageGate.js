import useAppLifecycle from '~hooks/useAppLifecycle';
import LoadingScreen from '~screens/launch/LoadingScreen';
import UnreadableStoreScreen from '~screens/launch/UnreadableStoreScreen';
import UpdateRequiredScreen from '~screens/launch/UpdateRequiredScreen';
import AppStack from './AppStack';

/** Mounts the navigation stack only once the stored data has loaded. */
const StorageGate = () => {
  const storageStatus = useAppLifecycle();
  switch (storageStatus) {
    case 'loading':
      return <LoadingScreen />;
    case 'unreadable':
      return <UnreadableStoreScreen />;
    case 'newerVersion':
      return <UpdateRequiredScreen />;
    default:
      return <AppStack />;
  }
};

export default StorageGate;
