import {useController} from 'react-hook-form';
import {PickerField} from '~components/Common';
import {moveWarrantyEndDate} from '~config/jobForm';
import {useNow} from '~context/NowContext';
import {toLocalDate} from '~domain/dates';
import useDatePicker from '~hooks/useDatePicker';
import {formatDate} from '~utils/format';

const JobDateField = ({form, style}) => {
  const pickDate = useDatePicker();
  const {field} = useController({control: form.control, name: 'date'});
  const isToday = field.value === toLocalDate(useNow());

  const handlePress = async () => {
    const date = await pickDate({title: 'Job date', value: field.value});
    if (date) {
      const newDate = toLocalDate(date);
      form.setValue(
        'warrantyEndDate',
        moveWarrantyEndDate(form.getValues(), newDate),
      );
      field.onChange(newDate);
    }
  };

  return (
    <PickerField
      label="Date"
      icon="calendar-outline"
      value={isToday ? 'Today' : formatDate(field.value)}
      onPress={handlePress}
      style={style}
    />
  );
};

export default JobDateField;
