import {StyleSheet} from 'react-native';
import {RADIUS} from '~theme/metrics';
import BareInput from './BareInput';
import IconButton from './IconButton';
import InputFrame from './InputFrame';

const SearchField = ({
  label,
  placeholder = label,
  value,
  onChangeText,
  hasBorder = false,
  style,
}) => (
  <InputFrame
    icon="magnify"
    style={[styles.frame, !hasBorder && styles.borderless, style]}>
    <BareInput
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      numberOfLines={1}
      returnKeyType="search"
    />
    {value !== '' && (
      <IconButton
        icon="close-circle"
        label="Clear search"
        onPress={() => onChangeText('')}
      />
    )}
  </InputFrame>
);

const styles = StyleSheet.create({
  frame: {borderRadius: RADIUS.button, paddingRight: 0},
  borderless: {borderWidth: 0},
});

export default SearchField;
