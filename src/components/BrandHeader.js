import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Logo, Text} from '~components/Common';
import {NARROW_SCREEN_WIDTH, SPACING} from '~theme/metrics';
import HeaderPanel from './HeaderPanel';

/** The header of a root screen. `actions` sit beside the name, `children` below it. */
const BrandHeader = ({actions, children}) => {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <HeaderPanel>
      <View style={styles.row}>
        <Logo />
        <Text
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          color="onHeader"
          allowFontScaling={false}
          style={styles.name}>
          Pegboard
        </Text>
        {actions}
      </View>
      {children}
    </HeaderPanel>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 44,
  },
  name: {flex: 1},
});

export default BrandHeader;
