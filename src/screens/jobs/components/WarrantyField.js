import {useController, useWatch} from 'react-hook-form';
import {ChipGroup, PickerField} from '~components/Common';
import {WARRANTY_YEAR_COUNTS} from '~config/jobForm';
import {addYearsToLocalDate, toLocalDate} from '~domain/dates';
import useDatePicker from '~hooks/useDatePicker';
import {formatCount, formatDate} from '~utils/format';

const WarrantyField = ({form}) => {
  const pickDate = useDatePicker();
  const jobDate = useWatch({control: form.control, name: 'date'});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'warrantyEndDate',
  });

  const shortcuts = [
    {label: 'None', value: null},
    ...WARRANTY_YEAR_COUNTS.map(yearCount => ({
      label: formatCount(yearCount, 'year'),
      value: addYearsToLocalDate(jobDate, yearCount),
    })),
  ];

  const handlePress = async () => {
    const date = await pickDate({
      title: 'Warranty ends',
      value: field.value ?? addYearsToLocalDate(jobDate, 1),
      minimum: jobDate,
    });
    if (date) {
      field.onChange(toLocalDate(date));
    }
  };

  return (
    <>
      <PickerField
        ref={field.ref}
        label="Warranty ends"
        icon="shield-check-outline"
        value={field.value && formatDate(field.value)}
        placeholder="No warranty"
        error={fieldState.error?.message}
        onPress={handlePress}
      />
      <ChipGroup
        label="Warranty length"
        options={shortcuts}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
};

export default WarrantyField;
