import {StyleSheet, View} from 'react-native';
import {
  DividedCard,
  GroupHeading,
  Icon,
  ListRow,
  Logo,
  Text,
} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';
import {useNow} from '~context/NowContext';
import {useOverlay} from '~context/OverlayContext';
import useBackupExport from '~hooks/useBackupExport';
import useBackupImport from '~hooks/useBackupImport';
import useSettings from '~hooks/useSettings';
import useSettingsActions from '~hooks/useSettingsActions';
import useTrades from '~hooks/useTrades';
import {ROUTES} from '~routes/routeNames';
import {SPACING} from '~theme/metrics';
import {formatHour, formatTimeSince} from '~utils/format';
import {displayName, version} from '../../../app.json';
import HourSheet from './components/HourSheet';
import PrivacyStatement from './components/PrivacyStatement';

const SettingsRow = ({icon, ...props}) => (
  <ListRow leading={<Icon name={icon} />} hasChevron {...props} />
);

const SettingsScreen = ({navigation}) => {
  const now = useNow();
  const {showSheet} = useOverlay();
  const {trades} = useTrades();
  const {settings, saveSettings} = useSettings();
  const {promptCurrencySymbol, promptDeleteAllData} = useSettingsActions();
  const backupExport = useBackupExport();
  const backupImport = useBackupImport();
  const {currencySymbol, defaultReminderHour, lastExportedAt} = settings;

  const handleHourPress = async () => {
    const hour = await showSheet(HourSheet, {hour: defaultReminderHour});
    if (hour !== undefined) {
      await saveSettings({defaultReminderHour: hour});
    }
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title="Settings" />}
      busyLabel={backupExport.busyLabel ?? backupImport.busyLabel}>
      <ScrollContent gap={0}>
        <GroupHeading title="Preferences" />
        <DividedCard>
          <SettingsRow
            icon="cash"
            title="Currency symbol"
            value={currencySymbol}
            onPress={promptCurrencySymbol}
          />
          <SettingsRow
            icon="clock-outline"
            title="Default reminder time"
            value={formatHour(defaultReminderHour)}
            onPress={handleHourPress}
          />
          <SettingsRow
            icon="tag-multiple-outline"
            title="Trades"
            value={String(trades.length)}
            onPress={() => navigation.navigate(ROUTES.trades)}
          />
        </DividedCard>
        <GroupHeading title="Backup" />
        <DividedCard>
          <SettingsRow
            icon="tray-arrow-up"
            title="Export backup"
            subtitle={
              lastExportedAt
                ? `Last exported ${formatTimeSince(lastExportedAt, now)}`
                : 'Never exported'
            }
            onPress={backupExport.startExport}
          />
          <SettingsRow
            icon="tray-arrow-down"
            title="Import backup"
            subtitle="Replace or merge from a file"
            onPress={backupImport.startImport}
          />
        </DividedCard>
        <GroupHeading title="Privacy" />
        <View style={styles.footer}>
          <PrivacyStatement />
          <DividedCard>
            <ListRow
              leading={<Icon name="trash-can-outline" color="error" />}
              title="Delete all data"
              titleColor="error"
              onPress={promptDeleteAllData}
            />
          </DividedCard>
          <View style={styles.about}>
            <Logo size={28} />
            <Text variant="caption" color="textSecondary">
              {displayName} {version}
            </Text>
          </View>
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  footer: {gap: SPACING.gutter},
  about: {alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs},
});

export default SettingsScreen;
