import {Banner} from '~components/Common';
import useHandOff from '~hooks/useHandOff';
import useNotificationPermission from '~hooks/useNotificationPermission';

/** Renders nothing unless notification permission is denied. */
const NotificationsOffBanner = ({subject = 'Reminders'}) => {
  const {isDenied} = useNotificationPermission();
  const {openSettings} = useHandOff();

  return (
    isDenied && (
      <Banner
        variant="warning"
        icon="bell-off-outline"
        message={`Notifications are off. ${subject} will still show in the app.`}
        action={{label: 'Open Settings', onPress: openSettings}}
      />
    )
  );
};

export default NotificationsOffBanner;
