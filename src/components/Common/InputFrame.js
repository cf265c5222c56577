import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {CARD_PADDING, CONTROL_HEIGHT, RADIUS, SPACING} from '~theme/metrics';
import Icon from './Icon';

const getBorderColor = ({hasError, isFocused, isHighlighted}) => {
  if (hasError) {
    return 'error';
  }
  if (isFocused) {
    return 'primary';
  }
  return isHighlighted ? 'success' : 'inputBorder';
};

/** The bordered box around a text input or a picker's value. */
const InputFrame = ({
  icon,
  hasError,
  isFocused,
  isHighlighted,
  style,
  children,
}) => {
  const {colors} = useTheme();
  const frameColors = {
    backgroundColor: isHighlighted ? colors.successFill : colors.surface,
    borderColor: colors[getBorderColor({hasError, isFocused, isHighlighted})],
  };

  return (
    <View style={[styles.frame, frameColors, style]}>
      {icon && <Icon name={icon} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: CARD_PADDING,
  },
});

export default InputFrame;
