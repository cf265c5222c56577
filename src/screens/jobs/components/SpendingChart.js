import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import useSettings from '~hooks/useSettings';
import {SPACING} from '~theme/metrics';
import {formatMonth, joinLabel} from '~utils/format';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;

/** One bar per month or year. A screen reader reads each bar's period and amount. */
const SpendingChart = ({periodTotals, isMonthly}) => {
  const {colors} = useTheme();
  const {formatCost} = useSettings();
  const peak = periodTotals.reduce((highest, total) =>
    total.totalCents > highest.totalCents ? total : highest,
  );
  const formatPeriod = period => (isMonthly ? formatMonth(period) : period);

  const renderBar = ({period, totalCents}) => {
    const name = formatPeriod(period);
    const height = Math.max(
      MIN_BAR_HEIGHT,
      (MAX_BAR_HEIGHT * totalCents) / peak.totalCents,
    );
    const backgroundColor =
      period === peak.period ? colors.accent : colors.chartBar;
    return (
      <View
        key={period}
        accessible
        role="img"
        aria-label={joinLabel(name, formatCost(totalCents))}
        style={[
          styles.column,
          isMonthly ? styles.monthColumn : styles.yearColumn,
        ]}>
        <View style={[styles.bar, {backgroundColor, height}]} />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}>
          {isMonthly ? name[0] : name}
        </Text>
      </View>
    );
  };

  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.chart}>
        {periodTotals.map(renderBar)}
      </ScrollView>
      <View style={styles.legend}>
        <View style={[styles.swatch, {backgroundColor: colors.accent}]} />
        <Text variant="caption" color="textSecondary" style={styles.legendText}>
          Highest: {formatCost(peak.totalCents)} in {formatPeriod(peak.period)}
        </Text>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  chart: {flexGrow: 1, gap: 5},
  column: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.xs,
    justifyContent: 'flex-end',
  },
  monthColumn: {width: 16},
  yearColumn: {width: 44},
  bar: {borderRadius: 5, maxWidth: 56, width: '100%'},
  legend: {alignItems: 'center', flexDirection: 'row', gap: 6},
  swatch: {borderRadius: 3, height: 10, width: 10},
  legendText: {flex: 1},
});

export default SpendingChart;
