import {StyleSheet} from 'react-native';
import {Text, TextButton, WrapRow} from '~components/Common';
import {SPACING} from '~theme/metrics';

const ProfileSectionHeading = ({title, actionLabel, onActionPress}) => (
  <WrapRow gap={0} style={styles.heading}>
    <Text role="heading" variant="rowTitle">
      {title}
    </Text>
    <TextButton icon="plus" label={actionLabel} onPress={onActionPress} />
  </WrapRow>
);

const styles = StyleSheet.create({
  heading: {justifyContent: 'space-between', paddingTop: SPACING.xs},
});

export default ProfileSectionHeading;
