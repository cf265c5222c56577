import {StyleSheet, View} from 'react-native';
import {SPACING} from '~theme/metrics';

const WrapRow = ({gap = SPACING.sm, style, ...props}) => (
  <View style={[styles.row, {gap}, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap'},
});

export default WrapRow;
