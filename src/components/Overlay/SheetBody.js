import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';

const MAX_HEIGHT_RATIO = 0.58;

/** The scrolling content of a Sheet, above an optional fixed `footer`. */
const SheetBody = ({footer, children}) => {
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  return (
    <>
      <ScrollView
        style={{maxHeight: height * MAX_HEIGHT_RATIO}}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, {borderColor: colors.border}]}>
          {footer}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.sm, paddingHorizontal: SPACING.gutter},
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
  },
});

export default SheetBody;
