import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `variant` is 'secondary' or the name of a theme tone. A busy button ignores presses. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  numberOfLines,
  onPress,
  style,
  ...props
}) => {
  const {colors, tones} = useTheme();
  const {
    fill,
    content,
    border = fill,
  } = variant === 'secondary'
    ? {fill: colors.surface, content: colors.text, border: colors.inputBorder}
    : tones[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        {backgroundColor: fill, borderColor: border},
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator color={content} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} style={{color: content}} />}
      <Text
        variant="rowTitle"
        numberOfLines={numberOfLines}
        style={[styles.label, {color: content}]}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});

export default Button;
