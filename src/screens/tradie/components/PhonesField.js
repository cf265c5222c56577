import {useController, useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {
  Field,
  FieldRow,
  IconButton,
  PickerField,
  TextButton,
  TextField,
} from '~components/Common';
import MenuSheet from '~components/Overlay/MenuSheet';
import {createPhoneRow} from '~config/tradieForm';
import {useOverlay} from '~context/OverlayContext';
import {MAX_PHONE_COUNT} from '~domain/limits';
import {PHONE_LABELS} from '~domain/phone';
import useColumnStyle from '~hooks/useColumnStyle';
import {SPACING} from '~theme/metrics';

const LABEL_OPTIONS = PHONE_LABELS.map(label => ({value: label, title: label}));

const PhoneRow = ({form, index, isHighlighted, onRemove}) => {
  const {showSheet} = useOverlay();
  const {field: labelField} = useController({
    control: form.control,
    name: `phones.${index}.label`,
  });
  const labelStyle = useColumnStyle(108);
  const numberStyle = useColumnStyle(onRemove ? 200 : 160);
  const rowName = index === 0 ? 'Phone' : `Phone ${index + 1}`;

  const handleLabelPress = async () => {
    const label = await showSheet(MenuSheet, {
      title: 'Type of number',
      options: LABEL_OPTIONS,
      selectedValue: labelField.value,
    });
    if (label) {
      labelField.onChange(label);
    }
  };

  return (
    <FieldRow gap={SPACING.sm}>
      <PickerField
        value={labelField.value}
        aria-label={`${rowName} type, ${labelField.value}`}
        onPress={handleLabelPress}
        style={[labelStyle, styles.label]}
      />
      <View style={[styles.number, numberStyle]}>
        <TextField
          form={form}
          name={`phones.${index}.number`}
          aria-label={rowName}
          placeholder="Number"
          inputMode="tel"
          isHighlighted={isHighlighted}
          style={styles.input}
        />
        {onRemove && (
          <IconButton
            icon="minus-circle-outline"
            label={`Remove ${rowName.toLowerCase()}`}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
    </FieldRow>
  );
};

const PhonesField = ({form, highlightLabel}) => {
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({control: form.control, name: 'phones'});

  // Unlike `rows`, the form's values include a row added since the last render.
  const handleAddPress = () => {
    const rowCount = form.getValues('phones').length;
    if (rowCount < MAX_PHONE_COUNT) {
      append(createPhoneRow(rowCount), {
        focusName: `phones.${rowCount}.number`,
      });
    }
  };

  return (
    <Field label="Phone" highlightLabel={highlightLabel}>
      {rows.map((row, index) => (
        <PhoneRow
          key={row.id}
          form={form}
          index={index}
          isHighlighted={Boolean(highlightLabel) && row.number !== ''}
          onRemove={rows.length > 1 ? () => remove(index) : null}
        />
      ))}
      {rows.length < MAX_PHONE_COUNT && (
        <TextButton
          icon="plus"
          label="Add another phone"
          onPress={handleAddPress}
          style={styles.add}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  label: {flexGrow: 0},
  number: {flexDirection: 'row'},
  input: {flex: 1},
  remove: {marginRight: -SPACING.sm, marginTop: 2},
  add: {alignSelf: 'flex-start', marginBottom: -SPACING.sm},
});

export default PhonesField;
