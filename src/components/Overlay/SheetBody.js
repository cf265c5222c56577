import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {SPACING} from '~theme/metrics';

const MAX_HEIGHT_RATIO = 0.55;

/** The scrolling content of a Sheet, above an optional fixed `footer`. */
const SheetBody = ({footer, children}) => {
  const {height} = useWindowDimensions();
  return (
    <>
      <ScrollView
        style={{maxHeight: height * MAX_HEIGHT_RATIO}}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.gutter},
  footer: {paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm},
});

export default SheetBody;
