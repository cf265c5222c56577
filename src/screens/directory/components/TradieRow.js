import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, CheckMark, IconButton, Touchable} from '~components/Common';
import {useNow} from '~context/NowContext';
import {useTheme} from '~context/ThemeContext';
import useHandOff from '~hooks/useHandOff';
import useJobSummary from '~hooks/useJobSummary';
import useSearchExcerpt from '~hooks/useSearchExcerpt';
import useTradesLookup from '~hooks/useTradesLookup';
import {CARD_PADDING, SPACING} from '~theme/metrics';
import {
  formatDate,
  formatRating,
  formatWarranty,
  getDistinctBusinessName,
  joinLabel,
} from '~utils/format';
import SearchExcerpt from './SearchExcerpt';
import TradieRowSummary from './TradieRowSummary';

const TOP_PADDING = 10;

/** A Directory row. It is a checkbox, with no call button, when `isChecked` is given. */
const TradieRow = ({tradie, isChecked, disabled, onPress}) => {
  const {colors} = useTheme();
  const now = useNow();
  const {callNumber} = useHandOff();
  const trades = useTradesLookup()(tradie);
  const {averageRating, lastJobDate} = useJobSummary(tradie);
  const excerpt = useSearchExcerpt(tradie);

  const isCheckbox = isChecked !== undefined;
  const [phone] = tradie.phones;
  const rating = averageRating && formatRating(averageRating);
  const lastJob = lastJobDate && formatDate(lastJobDate);
  const label = joinLabel(
    tradie.name,
    getDistinctBusinessName(tradie),
    ...trades.map(trade => trade.name),
    rating && `rated ${rating}`,
    lastJob ? `last job ${lastJob}` : 'no jobs yet',
    excerpt?.text,
    excerpt?.job && formatWarranty(excerpt.job, now),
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
        <TradieRowSummary
          tradie={tradie}
          trades={trades}
          rating={rating}
          lastJob={lastJob}
        />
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
    paddingTop: TOP_PADDING,
  },
  corner: {position: 'absolute', right: CARD_PADDING, top: TOP_PADDING},
  checkMark: {paddingTop: SPACING.sm},
});

export default memo(TradieRow);
