import {StyleSheet, View} from 'react-native';
import {Card, Text} from '~components/Common';
import useSettings from '~hooks/useSettings';
import {CARD_PADDING, SPACING} from '~theme/metrics';
import {formatCount, joinDetails, joinLabel} from '~utils/format';
import SpendingChart from './SpendingChart';

const SpendingCard = ({log, year, hasChart}) => {
  const {formatCost} = useSettings();
  const caption = joinDetails(
    year ? `Spent in ${year}` : 'Spent in total',
    formatCount(log.jobCount, 'job'),
  );
  const total = formatCost(log.totalCents);

  return (
    <Card style={styles.card}>
      <View accessible aria-label={joinLabel(caption, total)}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="title">{total}</Text>
      </View>
      {hasChart && (
        <SpendingChart
          periodTotals={log.periodTotals}
          isMonthly={year !== null}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: CARD_PADDING},
});

export default SpendingCard;
