import {StyleSheet, View} from 'react-native';
import {Icon} from '~components/Common';
import {RATING_LABELS} from '~config/jobForm';

/** Read-only stars. The enclosing row's label states the rating. */
const RatingStars = ({rating}) => (
  <View style={styles.stars}>
    {RATING_LABELS.map((label, index) =>
      index < rating ? (
        <Icon key={label} name="star" size={16} color="star" />
      ) : (
        <Icon key={label} name="star-outline" size={16} />
      ),
    )}
  </View>
);

const styles = StyleSheet.create({
  stars: {flexDirection: 'row'},
});

export default RatingStars;
