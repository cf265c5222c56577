import {useNavigation} from '@react-navigation/native';
import {Button, StateMessage} from '~components/Common';
import ScrollContent from '~containers/ScrollContent';
import useHandOff from '~hooks/useHandOff';
import {ROUTES} from '~routes/routeNames';

const MESSAGES_BY_STATUS = {
  denied: {
    icon: 'account-lock-outline',
    title: 'Allow access to contacts',
    message:
      'Pegboard reads your contacts so you can pick tradies from them. It never changes them or sends them anywhere.',
  },
  limited: {
    icon: 'account-lock-outline',
    title: 'No contacts shared',
    message: 'Choose which contacts Pegboard can see in Settings.',
  },
  granted: {
    icon: 'contacts-outline',
    title: 'No contacts on this phone',
    message:
      'Your address book is empty, but you can still type in their details.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "Couldn't read your contacts",
    message: 'Nothing was changed. Try again, or type in their details.',
  },
};

/** Explains why there are no contacts to list. */
const NoContacts = ({status, onRetry}) => {
  const navigation = useNavigation();
  const {openSettings} = useHandOff();

  return (
    <ScrollContent>
      <StateMessage {...MESSAGES_BY_STATUS[status]}>
        {(status === 'denied' || status === 'limited') && (
          <Button label="Open Settings" onPress={openSettings} />
        )}
        {status === 'failed' && <Button label="Try again" onPress={onRetry} />}
        <Button
          label="Enter manually"
          variant={status === 'granted' ? 'primary' : 'secondary'}
          onPress={() => navigation.replace(ROUTES.tradieForm)}
        />
      </StateMessage>
    </ScrollContent>
  );
};

export default NoContacts;
