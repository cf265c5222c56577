import {StyleSheet} from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TextButton = ({
  label,
  icon,
  color = 'text',
  isUnderlined = false,
  style,
  ...props
}) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    {icon && <Icon name={icon} size={18} allowFontScaling color={color} />}
    <Text
      variant="labelStrong"
      color={color}
      style={[styles.label, isUnderlined && styles.underlined]}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
  },
  label: {flexShrink: 1},
  underlined: {textDecorationLine: 'underline'},
});

export default TextButton;
