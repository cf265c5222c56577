import {StyleSheet, View} from 'react-native';
import {SPACING} from '~theme/metrics';

const WrapRow = ({gap = SPACING.sm, rowGap = gap, style, ...props}) => (
  <View style={[styles.row, {columnGap: gap, rowGap}, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap'},
});

export default WrapRow;
