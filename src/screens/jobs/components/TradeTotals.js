import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DividedCard, Icon, ListRow, Text, WrapRow} from '~components/Common';
import TradeTile from '~components/Trade/TradeTile';
import {useTheme} from '~context/ThemeContext';
import {sumTotalCents} from '~domain/jobLog';
import useSettings from '~hooks/useSettings';
import {SPACING} from '~theme/metrics';
import {formatCount, joinLabel} from '~utils/format';

const COLLAPSED_TRADE_COUNT = 3;

/** `tradeTotals` is sorted highest first. The collapsed trades share one subtotal. */
const TradeTotals = ({tradeTotals}) => {
  const {colors} = useTheme();
  const {formatCost} = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherTotals = tradeTotals.slice(COLLAPSED_TRADE_COUNT);
  const visibleTotals = isExpanded
    ? tradeTotals
    : tradeTotals.slice(0, COLLAPSED_TRADE_COUNT);

  const renderTotal = ({trade, totalCents}) => {
    const width = `${(100 * totalCents) / tradeTotals[0].totalCents}%`;
    return (
      <View
        key={trade.id}
        accessible
        aria-label={joinLabel(trade.name, formatCost(totalCents))}
        style={styles.row}>
        <TradeTile tradeId={trade.id} size={38} />
        <View style={styles.details}>
          <WrapRow rowGap={0} style={styles.labels}>
            <Text variant="bodyMedium">{trade.name}</Text>
            <Text variant="bodyMedium">{formatCost(totalCents)}</Text>
          </WrapRow>
          <View style={[styles.bar, {backgroundColor: colors.tint}]}>
            <View
              style={[styles.bar, {backgroundColor: colors.primary, width}]}
            />
          </View>
        </View>
      </View>
    );
  };

  return (
    <DividedCard>
      {visibleTotals.map(renderTotal)}
      {otherTotals.length > 0 && (
        <ListRow
          title={
            isExpanded
              ? 'Show fewer'
              : formatCount(otherTotals.length, 'more trade')
          }
          value={isExpanded ? null : formatCost(sumTotalCents(otherTotals))}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </DividedCard>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  details: {flex: 1, gap: SPACING.xs},
  labels: {justifyContent: 'space-between'},
  bar: {borderRadius: 3, height: 6, minWidth: 6},
});

export default TradeTotals;
