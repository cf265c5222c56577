import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  CheckMark,
  IconButton,
  Pill,
  Text,
  Touchable,
  WrapRow,
} from '~components/Common';
import TradePill from '~components/Trade/TradePill';
import TradieTile from '~components/Tradie/TradieTile';
import {useTheme} from '~context/ThemeContext';
import useHandOff from '~hooks/useHandOff';
import useJobSummary from '~hooks/useJobSummary';
import useSearchExcerpt from '~hooks/useSearchExcerpt';
import useTradesLookup from '~hooks/useTradesLookup';
import {CARD_PADDING, SPACING, TOUCH_TARGET} from '~theme/metrics';
import {
  formatDate,
  formatRating,
  getDistinctBusinessName,
  joinLabel,
} from '~utils/format';
import SearchExcerpt from './SearchExcerpt';

/** A Directory row. It is a checkbox, with no call button, when `isChecked` is given. */
const TradieRow = ({tradie, isChecked, disabled, onPress}) => {
  const {colors, tones} = useTheme();
  const {callNumber} = useHandOff();
  const trades = useTradesLookup()(tradie);
  const {averageRating, lastJobDate} = useJobSummary(tradie);
  const excerpt = useSearchExcerpt(tradie);

  const isCheckbox = isChecked !== undefined;
  const [phone] = tradie.phones;
  const businessName = getDistinctBusinessName(tradie);
  const rating = averageRating && formatRating(averageRating);
  const lastJob = lastJobDate && formatDate(lastJobDate);
  const label = joinLabel(
    tradie.name,
    businessName,
    ...trades.map(trade => trade.name),
    rating && `rated ${rating}`,
    lastJob ? `last job ${lastJob}` : 'no jobs yet',
    excerpt?.text,
  );

  return (
    <Card style={[styles.card, isChecked && {borderColor: colors.primary}]}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-label={label}
        aria-checked={isChecked}
        disabled={disabled}
        onPress={() => onPress(tradie)}
        style={styles.body}>
        <View style={styles.summary}>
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
                  numberOfLines={1}>
                  {businessName}
                </Text>
              )}
            </View>
            <WrapRow gap={6}>
              <TradePill trade={trades[0]} otherCount={trades.length - 1} />
              {rating && (
                <Pill icon="star" label={rating} tone={tones.warning} />
              )}
              <Text
                variant="caption"
                color="textSecondary"
                style={styles.lastJob}>
                {lastJob ?? 'No jobs yet'}
              </Text>
            </WrapRow>
          </View>
        </View>
        {excerpt && <SearchExcerpt excerpt={excerpt} />}
        {isCheckbox && (
          <View style={[styles.corner, styles.checkMark]}>
            <CheckMark isChecked={isChecked} />
          </View>
        )}
      </Touchable>
      {phone && !isCheckbox && (
        <IconButton
          variant="tinted"
          icon="phone"
          label={`Call ${tradie.name}`}
          onPress={() => callNumber(phone.number)}
          style={styles.corner}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.sm},
  body: {
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 10,
  },
  summary: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  details: {flex: 1, gap: 3},
  names: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingRight: TOUCH_TARGET + SPACING.sm,
  },
  lastJob: {marginLeft: 'auto'},
  corner: {position: 'absolute', right: CARD_PADDING, top: 10},
  checkMark: {paddingTop: SPACING.sm},
});

export default memo(TradieRow);
