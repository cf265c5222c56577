import {StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A button with its icon above its label. `tone` is `{fill, content}`. */
const ActionTile = ({
  icon,
  label,
  tone,
  maxFontSizeMultiplier,
  style,
  ...props
}) => (
  <Touchable
    aria-label={label}
    style={[styles.tile, {backgroundColor: tone.fill}, style]}
    {...props}>
    <Icon name={icon} size={22} style={{color: tone.content}} />
    <Text
      variant="captionMedium"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.label, {color: tone.content}]}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    gap: 2,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
  label: {textAlign: 'center'},
});

export default ActionTile;
