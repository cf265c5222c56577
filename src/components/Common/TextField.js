import {useState} from 'react';
import {useController} from 'react-hook-form';
import BareInput from './BareInput';
import Field from './Field';
import InputFrame from './InputFrame';
import Text from './Text';

/**
 * The text input for the field `name` of a react-hook-form `form`. The return
 * key focuses the field `nextName`, if given.
 */
const TextField = ({
  form,
  name,
  nextName,
  label,
  icon,
  prefix,
  highlightLabel,
  isHighlighted = Boolean(highlightLabel),
  style,
  ...inputProps
}) => {
  const {field, fieldState} = useController({control: form.control, name});
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;

  const handleBlur = () => {
    setIsFocused(false);
    field.onBlur();
  };

  const returnKeyProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };

  return (
    <Field
      label={label}
      highlightLabel={highlightLabel}
      error={error}
      style={style}>
      <InputFrame
        icon={icon}
        hasError={Boolean(error)}
        isFocused={isFocused}
        isHighlighted={isHighlighted}>
        {prefix && (
          <Text variant="input" color="textSecondary">
            {prefix}
          </Text>
        )}
        <BareInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...returnKeyProps}
          {...inputProps}
        />
      </InputFrame>
    </Field>
  );
};

export default TextField;
