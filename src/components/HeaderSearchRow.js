import {StyleSheet, View} from 'react-native';
import {SearchField} from '~components/Common';
import {SPACING} from '~theme/metrics';

/** A search field with `children` as the buttons beside it. */
const HeaderSearchRow = ({children, ...searchProps}) => (
  <View style={styles.row}>
    <SearchField style={styles.search} {...searchProps} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
  search: {flex: 1},
});

export default HeaderSearchRow;
