import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {IconButton, Text, TextButton} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';

// The header has a labelled Close button, so the backdrop needs no focus.
const BACKDROP_PROPS = {accessible: false, 'aria-hidden': true};

/**
 * A bottom sheet that opens on mount. `children` is a function of `close(result)`;
 * `onClose(result)` follows the closing animation. `action` is `{label, onPress}`.
 */
const Sheet = ({title, action, isDraggable = true, onClose, children}) => {
  const {colors} = useTheme();
  const sheetRef = useRef(null);
  const close = result => sheetRef.current.hide(result);

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={isDraggable}
      onClose={onClose}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={BACKDROP_PROPS}
      disableElevation
      indicatorStyle={[styles.indicator, {backgroundColor: colors.inputBorder}]}
      containerStyle={[styles.sheet, {backgroundColor: colors.surface}]}>
      <View
        collapsable={false}
        style={styles.content}
        onAccessibilityEscape={() => close()}>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
          {action && <TextButton {...action} />}
          <IconButton icon="close" label="Close" onPress={() => close()} />
        </View>
        {children(close)}
      </View>
    </ActionSheet>
  );
};

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    maxWidth: 560,
    paddingTop: SPACING.sm,
  },
  indicator: {height: 4, marginBottom: 0, marginTop: 2, width: 40},
  content: {flexShrink: 1, paddingBottom: SPACING.md},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.gutter,
    paddingRight: 7,
  },
  title: {flex: 1},
});

export default Sheet;
