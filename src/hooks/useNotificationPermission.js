import {Platform} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import ChoiceDialog from '~components/Overlay/ChoiceDialog';
import {useOverlay} from '~context/OverlayContext';
import {selectNotificationPermission} from '~redux/reducers/notificationsSlice';
import {selectReminders} from '~redux/selectors/collections';
import {requestNotificationPermission} from '~redux/thunks/notifications';
import useHandOff from './useHandOff';
import useSettings from './useSettings';

const HIBERNATION_NOTICE = {
  icon: 'battery-clock-outline',
  title: 'Keep reminders coming',
  message:
    "Android pauses apps you haven't opened for a few months, which stops distant reminders. Turn off “Pause app activity if unused” for Pegboard.",
  choices: [
    {label: 'Open Settings', value: true},
    {label: 'Not now', variant: 'secondary'},
  ],
};

const useNotificationPermission = () => {
  const dispatch = useDispatch();
  const {showDialog} = useOverlay();
  const {openSettings} = useHandOff();
  const {settings, saveSettings} = useSettings();
  const permission = useSelector(selectNotificationPermission);
  const hasReminders = useSelector(state => selectReminders(state).length > 0);
  const isAndroid = Platform.OS === 'android';

  const explainHibernation = async () => {
    const shouldOpenSettings = await showDialog(
      ChoiceDialog,
      HIBERNATION_NOTICE,
    );
    await saveSettings({hasSeenHibernationNotice: true});
    if (shouldOpenSettings) {
      await openSettings();
    }
  };

  /** Resolves to whether permission is granted. */
  const requestPermission = async () => {
    const isGranted = await dispatch(requestNotificationPermission());
    if (isGranted && isAndroid && !settings.hasSeenHibernationNotice) {
      await explainHibernation();
    }
    return isGranted;
  };

  return {
    // Android also reports 'denied' before the first save has asked.
    isDenied: permission === 'denied' && (hasReminders || !isAndroid),
    requestPermission,
  };
};

export default useNotificationPermission;
