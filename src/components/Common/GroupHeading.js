import {StyleSheet} from 'react-native';
import {SPACING} from '~theme/metrics';
import Text from './Text';
import WrapRow from './WrapRow';

const GroupHeading = ({title, value, color = 'textSecondary'}) => (
  <WrapRow style={styles.heading}>
    <Text role="heading" variant="labelStrong" color={color}>
      {title}
    </Text>
    {value ? (
      <Text variant="secondary" color="textSecondary">
        {value}
      </Text>
    ) : null}
  </WrapRow>
);

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
});

export default GroupHeading;
