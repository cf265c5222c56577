import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Banner} from '~components/Common';
import useBackupPrompt from '~hooks/useBackupPrompt';
import useReminderGroups from '~hooks/useReminderGroups';
import {ROUTES} from '~routes/routeNames';
import {SPACING} from '~theme/metrics';
import OverdueBanner from './OverdueBanner';

const DirectoryNotices = () => {
  const navigation = useNavigation();
  const [mostOverdue] = useReminderGroups().overdue;
  const backupPrompt = useBackupPrompt();

  if (!mostOverdue && !backupPrompt.isVisible) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {mostOverdue && (
        <OverdueBanner
          reminder={mostOverdue}
          onPress={() => navigation.navigate(ROUTES.reminders)}
        />
      )}
      {backupPrompt.isVisible && (
        <Banner
          icon="tray-arrow-up"
          message="Some changes have gone 3 months without a backup."
          action={{
            label: 'Back up in Settings',
            onPress: () => navigation.navigate(ROUTES.settings),
          }}
          onDismiss={backupPrompt.dismissPrompt}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notices: {gap: SPACING.sm, paddingTop: SPACING.md},
});

export default DirectoryNotices;
