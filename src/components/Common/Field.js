import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import FieldError from './FieldError';
import Pill from './Pill';
import Text from './Text';
import WrapRow from './WrapRow';

/** A label, a control and its error. `highlightLabel` marks a prefilled value. */
const Field = ({label, highlightLabel, error, style, children, ref}) => {
  const {tones} = useTheme();
  return (
    <View ref={ref} style={[styles.field, style]}>
      {label && (
        <WrapRow style={styles.labelRow}>
          <Text variant="label">{label}</Text>
          {highlightLabel && (
            <Pill icon="check" label={highlightLabel} tone={tones.success} />
          )}
        </WrapRow>
      )}
      {children}
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {justifyContent: 'space-between'},
});

export default Field;
