import {StyleSheet, View} from 'react-native';
import {
  Card,
  Footnote,
  IconButton,
  IconTile,
  Text,
  Touchable,
  WrapRow,
} from '~components/Common';
import TradieTile from '~components/Tradie/TradieTile';
import {REPEAT_LABELS} from '~config/reminderForm';
import {useNow} from '~context/NowContext';
import useTradie from '~hooks/useTradie';
import {CARD_PADDING, SPACING} from '~theme/metrics';
import {
  formatDate,
  formatReminderStatus,
  joinDetails,
  joinLabel,
} from '~utils/format';
import DuePill from './DuePill';

const ReminderCard = ({reminder, actions, onPress, onMenuPress}) => {
  const tradie = useTradie(reminder.tradieId);
  const status = formatReminderStatus(reminder, useNow());
  const dueDate = formatDate(reminder.dueAt);
  const repeatLabel =
    reminder.repeat !== 'none' && REPEAT_LABELS[reminder.repeat];

  const handleAccessibilityAction = ({nativeEvent}) =>
    actions.find(({title}) => title === nativeEvent.actionName)?.onPress();

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinLabel(
          reminder.title,
          tradie?.name,
          dueDate,
          status,
          repeatLabel,
        )}
        accessibilityActions={actions.map(({title}) => ({
          name: title,
          label: title,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        style={styles.body}>
        {tradie ? (
          <TradieTile tradie={tradie} />
        ) : (
          <IconTile icon="bell-outline" />
        )}
        <View style={styles.details}>
          <Text variant="rowTitle" numberOfLines={2}>
            {reminder.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(tradie?.name, dueDate)}
          </Text>
          <WrapRow rowGap={SPACING.xs} style={styles.status}>
            <DuePill reminder={reminder} />
            {repeatLabel && <Footnote icon="repeat">{repeatLabel}</Footnote>}
          </WrapRow>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${reminder.title}`}
        onPress={onMenuPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', flexDirection: 'row', paddingRight: 2},
  body: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  details: {flex: 1},
  status: {marginTop: SPACING.xs},
});

export default ReminderCard;
