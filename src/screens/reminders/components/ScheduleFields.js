import {useController} from 'react-hook-form';
import {
  ChipGroup,
  Field,
  FieldRow,
  Footnote,
  PickerField,
} from '~components/Common';
import {REPEAT_LABELS} from '~config/reminderForm';
import {useNow} from '~context/NowContext';
import {replaceDate, replaceTime} from '~domain/dates';
import {editReminder, getNextOccurrence} from '~domain/recurrence';
import useColumnStyle from '~hooks/useColumnStyle';
import useDatePicker from '~hooks/useDatePicker';
import {formatDate, formatDateWithWeekday, formatTime} from '~utils/format';

const REPEAT_OPTIONS = Object.entries(REPEAT_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** The due date, time and repeat. `savedReminder` is undefined for a new reminder. */
const ScheduleFields = ({form, savedReminder}) => {
  const now = useNow();
  const pickDate = useDatePicker();
  const dateStyle = useColumnStyle(190);
  const timeStyle = useColumnStyle(130);
  const {field: dueAtField, fieldState} = useController({
    control: form.control,
    name: 'dueAt',
  });
  const {field: repeatField} = useController({
    control: form.control,
    name: 'repeat',
  });

  const dueAt = dueAtField.value;
  const repeat = repeatField.value;
  const schedule = savedReminder
    ? editReminder(savedReminder, {dueAt, repeat})
    : {dueAt, repeat};

  const editDueAt = async (title, mode, applyPickedDate) => {
    const date = await pickDate({title, mode, value: dueAt});
    if (date) {
      dueAtField.onChange(applyPickedDate(dueAt, date));
    }
  };

  return (
    <>
      <FieldRow>
        <PickerField
          ref={dueAtField.ref}
          label="Due date"
          icon="calendar-outline"
          value={formatDateWithWeekday(dueAt)}
          error={fieldState.error?.message}
          onPress={() => editDueAt('Due date', 'date', replaceDate)}
          style={dateStyle}
        />
        <PickerField
          label="Time"
          icon="clock-outline"
          value={formatTime(dueAt)}
          onPress={() => editDueAt('Time', 'time', replaceTime)}
          style={timeStyle}
        />
      </FieldRow>
      <Field label="Repeat">
        <ChipGroup
          label="Repeat"
          options={REPEAT_OPTIONS}
          value={repeat}
          onChange={repeatField.onChange}
        />
      </Field>
      {repeat !== 'none' && (
        <Footnote icon="repeat">
          After that: {formatDate(getNextOccurrence(schedule, now))}
        </Footnote>
      )}
    </>
  );
};

export default ScheduleFields;
