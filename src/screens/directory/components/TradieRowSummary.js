import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Pill, Text, WrapRow} from '~components/Common';
import TradePill from '~components/Trade/TradePill';
import TradieTile from '~components/Tradie/TradieTile';
import {useTheme} from '~context/ThemeContext';
import {SPACING, TOUCH_TARGET} from '~theme/metrics';
import {getDistinctBusinessName} from '~utils/format';

// Below this screen width, the pills and date need the whole width of the row.
const MIN_INDENTED_WIDTH = 375;

const TradieRowSummary = ({tradie, trades, rating, lastJob}) => {
  const {tones} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const isIndented = width / fontScale >= MIN_INDENTED_WIDTH;
  const businessName = getDistinctBusinessName(tradie);

  const figures = (
    <WrapRow gap={6}>
      <TradePill trade={trades[0]} otherCount={trades.length - 1} />
      {rating && <Pill icon="star" label={rating} tone={tones.warning} />}
      <Text variant="caption" color="textSecondary" style={styles.lastJob}>
        {lastJob ?? 'No jobs yet'}
      </Text>
    </WrapRow>
  );

  return (
    <>
      <View style={styles.identity}>
        <TradieTile tradie={tradie} />
        <View style={styles.details}>
          <View style={styles.names}>
            <Text variant="rowTitle" numberOfLines={2}>
              {tradie.name}
            </Text>
            {businessName && (
              <Text
                variant="secondary"
                color="textSecondary"
                numberOfLines={isIndented ? 1 : 2}>
                {businessName}
              </Text>
            )}
          </View>
          {isIndented && figures}
        </View>
      </View>
      {!isIndented && figures}
    </>
  );
};

const styles = StyleSheet.create({
  identity: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  details: {flex: 1, gap: 3},
  // Leaves room for the row's call button.
  names: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingRight: TOUCH_TARGET + SPACING.sm,
  },
  lastJob: {marginLeft: 'auto'},
});

export default TradieRowSummary;
