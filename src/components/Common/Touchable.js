import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '~theme/metrics';

/** The base of every control: a role, a minimum target, and pressed and disabled states. */
const Touchable = ({
  role = 'button',
  disabled = false,
  isDimmed = disabled,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDimmed && styles.dimmed,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.65},
  dimmed: {opacity: 0.45},
});

export default Touchable;
