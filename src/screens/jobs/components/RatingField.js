import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text, TextButton, Touchable} from '~components/Common';
import {RATING_LABELS} from '~config/jobForm';
import {CARD_PADDING, SPACING} from '~theme/metrics';
import {formatCount, joinDetails, joinLabel} from '~utils/format';

const RatingField = ({form}) => {
  const {value: rating, onChange} = useController({
    control: form.control,
    name: 'rating',
  }).field;

  const renderStar = (label, index) => {
    const starCount = index + 1;
    const isFilled = rating !== null && starCount <= rating;
    return (
      <Touchable
        key={label}
        role="radio"
        aria-label={joinLabel(formatCount(starCount, 'star'), label)}
        aria-checked={starCount === rating}
        onPress={() => onChange(starCount)}
        style={styles.star}>
        <Icon
          name={isFilled ? 'star' : 'star-outline'}
          size={40}
          color={isFilled ? 'star' : 'textSecondary'}
        />
      </Touchable>
    );
  };

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">How was the work?</Text>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {RATING_LABELS.map(renderStar)}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {joinDetails(
          rating ? RATING_LABELS[rating - 1] : 'Not rated',
          'Only you can see this',
        )}
      </Text>
      {rating !== null && (
        <TextButton
          label="Clear rating"
          onPress={() => onChange(null)}
          style={styles.clear}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.xs, padding: CARD_PADDING},
  stars: {flexDirection: 'row'},
  star: {alignItems: 'center', justifyContent: 'center', width: 50},
  caption: {textAlign: 'center'},
  clear: {marginBottom: -SPACING.md, marginTop: -SPACING.xs},
});

export default RatingField;
