import {StyleSheet, View} from 'react-native';
import {Footnote, Text, Touchable} from '~components/Common';
import {useNow} from '~context/NowContext';
import useSettings from '~hooks/useSettings';
import {SPACING} from '~theme/metrics';
import {formatWarranty, joinLabel} from '~utils/format';
import RatingStars from './RatingStars';
import WarrantyNote from './WarrantyNote';

/** `caption` is the line under the title; `notes` are paragraphs under that. */
const JobRow = ({job, caption, notes = [], onPress}) => {
  const {formatCost} = useSettings();
  const now = useNow();
  const cost = job.costCents === null ? null : formatCost(job.costCents);
  const label = joinLabel(
    job.title,
    caption,
    cost,
    job.rating && `${job.rating} out of 5 stars`,
    job.siteName,
    formatWarranty(job, now),
    ...notes,
  );

  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Shows options for this job"
      onPress={() => onPress(job)}
      style={styles.row}>
      <View style={styles.line}>
        <Text variant="bodyMedium" style={styles.fill}>
          {job.title}
        </Text>
        {cost && <Text variant="bodyStrong">{cost}</Text>}
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {caption}
        </Text>
        {job.rating !== null && <RatingStars rating={job.rating} />}
      </View>
      {notes.map((note, index) => (
        <Text
          key={index}
          variant="secondary"
          color="textSecondary"
          numberOfLines={3}>
          {note}
        </Text>
      ))}
      {job.siteName && <Footnote icon="home-outline">{job.siteName}</Footnote>}
      <WarrantyNote job={job} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {gap: 3, paddingVertical: SPACING.md},
  line: {columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap'},
  // With flexShrink as well, Yoga would ignore flexBasis and never wrap.
  fill: {flexBasis: '45%', flexGrow: 1},
});

export default JobRow;
