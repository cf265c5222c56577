import {StyleSheet} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const chipColors = isSelected
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.border};

  return (
    <Touchable
      aria-label={label}
      aria-checked={props.role === 'radio' ? isSelected : undefined}
      style={[styles.chip, chipColors, style]}
      {...props}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: {flexShrink: 1},
});

export default Chip;
