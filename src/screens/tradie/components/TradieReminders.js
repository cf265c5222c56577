import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  DividedCard,
  Icon,
  IconButton,
  IconTile,
  ListRow,
} from '~components/Common';
import NotificationsOffBanner from '~components/Reminder/NotificationsOffBanner';
import {REPEAT_LABELS} from '~config/reminderForm';
import {useNow} from '~context/NowContext';
import useReminderActions from '~hooks/useReminderActions';
import useReminderGroups from '~hooks/useReminderGroups';
import {ROUTES} from '~routes/routeNames';
import {SPACING} from '~theme/metrics';
import {
  formatDate,
  formatReminderStatus,
  formatTime,
  joinDetails,
} from '~utils/format';
import ProfileSectionHeading from './ProfileSectionHeading';

const TradieReminders = ({tradie}) => {
  const navigation = useNavigation();
  const now = useNow();
  const {markDone} = useReminderActions();
  const {overdue, upcoming} = useReminderGroups(tradie.id);
  const reminders = [...overdue, ...upcoming];

  const openReminderForm = () =>
    navigation.navigate(ROUTES.reminderForm, {draft: {tradieId: tradie.id}});

  const renderReminder = reminder => {
    const {id, title, dueAt, repeat} = reminder;
    const isOverdue = overdue.includes(reminder);
    const dueText = isOverdue
      ? formatReminderStatus(reminder, now)
      : `${formatDate(dueAt)}, ${formatTime(dueAt)}`;
    return (
      <View key={id} style={styles.reminder}>
        <ListRow
          leading={
            isOverdue ? (
              <Icon name="bell-ring-outline" color="error" />
            ) : (
              <Icon name="bell-outline" />
            )
          }
          title={title}
          titleColor={isOverdue ? 'error' : 'text'}
          subtitle={joinDetails(
            dueText,
            repeat !== 'none' && REPEAT_LABELS[repeat],
          )}
          onPress={() =>
            navigation.navigate(ROUTES.reminderForm, {reminderId: id})
          }
          style={styles.summary}
        />
        <IconButton
          variant="tinted"
          icon="check"
          label={`Mark ${title} done`}
          onPress={() => markDone(reminder)}
        />
      </View>
    );
  };

  return (
    <>
      <ProfileSectionHeading
        title="Reminders"
        actionLabel="Add reminder"
        onActionPress={openReminderForm}
      />
      {reminders.length > 0 ? (
        <View style={styles.list}>
          <NotificationsOffBanner />
          <DividedCard>{reminders.map(renderReminder)}</DividedCard>
        </View>
      ) : (
        <DividedCard>
          <ListRow
            leading={<IconTile icon="bell-outline" size={40} />}
            title="No reminders"
            subtitle="Get a prompt when it is time to rebook."
            onPress={openReminderForm}
          />
        </DividedCard>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  reminder: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
  summary: {flex: 1},
});

export default TradieReminders;
