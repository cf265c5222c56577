import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const MAX_BADGE_COUNT = 99;

const VARIANTS = {
  plain: {fill: 'transparent', content: 'textSecondary'},
  tinted: {fill: 'tint', content: 'text'},
  outlined: {fill: 'transparent', content: 'onHeader', border: 'headerOutline'},
  header: {fill: 'headerControl', content: 'onHeader', isSquare: true},
  accent: {fill: 'accent', content: 'onAccent', isSquare: true},
};

/** The 'outlined', 'header' and 'accent' variants are for the navy header. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  iconColor,
  badgeCount = 0,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const {fill, content, border = fill, isSquare} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isSquare && styles.square,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      <Icon
        name={icon}
        size={isSquare ? 24 : 21}
        color={iconColor ?? content}
      />
      {badgeCount > 0 && (
        <View style={[styles.badge, {backgroundColor: colors.badge}]}>
          <Text
            variant="captionMedium"
            color="onSolid"
            maxFontSizeMultiplier={1.3}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
  square: {
    borderRadius: RADIUS.button,
    height: CONTROL_HEIGHT,
    width: CONTROL_HEIGHT,
  },
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    position: 'absolute',
    right: -4,
    top: -4,
  },
});

export default IconButton;
