import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import TextButton from './TextButton';

/** `variant` is 'neutral', 'warning' or 'error'. `action` is `{label, onPress}`. */
const Banner = ({
  variant = 'neutral',
  icon,
  title,
  message,
  action,
  onDismiss,
}) => {
  const {tones} = useTheme();
  const color = variant === 'neutral' ? 'text' : variant;

  return (
    <View style={[styles.banner, {backgroundColor: tones[variant].fill}]}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.text}>
        {title && (
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={color}>
          {message}
        </Text>
        {action && (
          <TextButton
            {...action}
            color={color}
            isUnderlined
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: {flex: 1},
  // Negative margins keep the 44-point targets from adding visible space.
  action: {
    alignSelf: 'flex-start',
    marginBottom: -SPACING.md,
    marginTop: -SPACING.sm,
  },
  dismiss: {margin: -SPACING.md, marginLeft: -SPACING.sm},
});

export default Banner;
