import {useContext, useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {FormScrollContext} from '~context/FormScrollContext';
import {SPACING} from '~theme/metrics';
import {joinLabel} from '~utils/format';
import Field from './Field';
import Icon from './Icon';
import InputFrame from './InputFrame';
import Text from './Text';
import Touchable from './Touchable';

/** A field whose value is chosen in a sheet or a system picker. */
const PickerField = ({
  label,
  icon,
  value,
  placeholder,
  error,
  style,
  ref,
  ...props
}) => {
  const fieldRef = useRef(null);
  const scrollToView = useContext(FormScrollContext);
  // react-hook-form calls focus() on the first invalid field.
  useImperativeHandle(ref, () => ({
    focus: () => scrollToView(fieldRef.current),
  }));

  return (
    <Field ref={fieldRef} label={label} error={error} style={style}>
      <Touchable aria-label={joinLabel(label, value ?? placeholder)} {...props}>
        <InputFrame icon={icon} hasError={Boolean(error)}>
          <Text
            variant="input"
            color={value ? 'text' : 'textSecondary'}
            style={styles.value}>
            {value ?? placeholder}
          </Text>
          {!icon && <Icon name="chevron-down" style={styles.chevron} />}
        </InputFrame>
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  value: {flexGrow: 1, flexShrink: 1},
  chevron: {marginHorizontal: -SPACING.xs},
});

export default PickerField;
