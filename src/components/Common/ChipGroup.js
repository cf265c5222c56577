import {StyleSheet} from 'react-native';
import Chip from './Chip';
import WrapRow from './WrapRow';

/** Radio chips that fill their rows. An option is `{label, value}`. */
const ChipGroup = ({label, options, value, onChange, chipStyle}) => (
  <WrapRow role="radiogroup" aria-label={label} gap={6}>
    {options.map(option => (
      <Chip
        key={option.label}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={[styles.chip, chipStyle]}
      />
    ))}
  </WrapRow>
);

const styles = StyleSheet.create({
  chip: {flexGrow: 1, paddingHorizontal: 5},
});

export default ChipGroup;
