import {StyleSheet} from 'react-native';
import {SPACING} from '~theme/metrics';
import WrapRow from './WrapRow';

/** Fields side by side, which stack when the screen is narrow or the text is large. */
const FieldRow = ({gap = SPACING.md, children}) => (
  <WrapRow gap={gap} style={styles.row}>
    {children}
  </WrapRow>
);

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});

export default FieldRow;
