import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {GroupHeading, IconButton, List} from '~components/Common';
import NotificationsOffBanner from '~components/Reminder/NotificationsOffBanner';
import ScreenHeader from '~components/ScreenHeader';
import ScreenLayout from '~containers/ScreenLayout';
import useReminderGroups from '~hooks/useReminderGroups';
import {ROUTES} from '~routes/routeNames';
import {SPACING} from '~theme/metrics';
import {joinDetails} from '~utils/format';
import {flattenSections, getRowKey, getRowType} from '~utils/sections';
import EmptyReminders from './components/EmptyReminders';
import ReminderRow from './components/ReminderRow';

const renderRow = ({item: {section, record: reminder}}) =>
  reminder ? (
    <ReminderRow reminder={reminder} />
  ) : (
    <GroupHeading
      title={section.title}
      color={section.id === 'overdue' ? 'error' : 'textSecondary'}
    />
  );

const RemindersScreen = ({navigation}) => {
  const {overdue, upcoming, done} = useReminderGroups();
  const rows = useMemo(
    () =>
      flattenSections(
        [
          {id: 'overdue', title: 'Overdue', records: overdue},
          {id: 'upcoming', title: 'Upcoming', records: upcoming},
          {id: 'done', title: 'Done', records: done},
        ].filter(section => section.records.length > 0),
      ),
    [overdue, upcoming, done],
  );
  const counts = joinDetails(
    overdue.length > 0 && `${overdue.length} overdue`,
    upcoming.length > 0 && `${upcoming.length} upcoming`,
  );

  const openForm = draft => navigation.navigate(ROUTES.reminderForm, {draft});

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Reminders"
          subtitle={counts || 'Nothing due'}
          action={
            <IconButton
              variant="accent"
              icon="plus"
              label="Add reminder"
              onPress={() => openForm({})}
            />
          }
        />
      }>
      {rows.length === 0 ? (
        <EmptyReminders onChoose={openForm} />
      ) : (
        <List
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          contentContainerStyle={styles.content}
          ListHeaderComponent={NotificationsOffBanner}
        />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.md},
});

export default RemindersScreen;
