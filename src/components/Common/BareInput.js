import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {SPACING, TOUCH_TARGET} from '~theme/metrics';
import {TEXT_VARIANTS} from '~theme/typography';

/** A themed TextInput with no border, for use inside an InputFrame. */
const BareInput = props => {
  const {colors} = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        {color: colors.text},
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // A lineHeight would move single-line text off centre on iOS.
  input: {
    flex: 1,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
    includeFontPadding: false,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  multiline: {
    maxHeight: 220,
    minHeight: 92,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});

export default BareInput;
