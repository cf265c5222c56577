import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '~context/ThemeContext';
import useContentPadding from '~hooks/useContentPadding';
import {RADIUS, SPACING} from '~theme/metrics';

/** The navy panel at the top of every screen, drawn behind the status bar. */
const HeaderPanel = ({style, children}) => {
  const {colors} = useTheme();
  const {paddingLeft, paddingRight} = useContentPadding();
  const paddingTop = Math.max(
    useSafeAreaInsets().top + SPACING.xs,
    SPACING.gutter,
  );

  return (
    <View
      style={[
        styles.panel,
        {backgroundColor: colors.header, paddingLeft, paddingRight, paddingTop},
        style,
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    gap: SPACING.md,
    paddingBottom: SPACING.gutter,
  },
});

export default HeaderPanel;
