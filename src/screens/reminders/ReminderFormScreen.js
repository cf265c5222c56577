import {useController} from 'react-hook-form';
import {TextField} from '~components/Common';
import NotificationsOffBanner from '~components/Reminder/NotificationsOffBanner';
import {createReminderFormSchema} from '~config/reminderForm';
import FormLayout from '~containers/FormLayout';
import {useNow} from '~context/NowContext';
import {useToast} from '~context/ToastContext';
import {getDefaultDueAt, getDefaultReminderTitle} from '~domain/rebooking';
import useHandOff from '~hooks/useHandOff';
import useNotificationPermission from '~hooks/useNotificationPermission';
import useRecordForm from '~hooks/useRecordForm';
import useReminder from '~hooks/useReminder';
import useReminderActions from '~hooks/useReminderActions';
import useSettings from '~hooks/useSettings';
import useTradesLookup from '~hooks/useTradesLookup';
import useTradie from '~hooks/useTradie';
import {formatDate} from '~utils/format';
import ScheduleFields from './components/ScheduleFields';
import TradieField from './components/TradieField';

/** Edits the reminder `reminderId`, or adds one starting from `draft`. */
const ReminderFormScreen = ({route}) => {
  const {reminderId, draft = {}} = route.params;
  const now = useNow();
  const {settings} = useSettings();
  const {showToast} = useToast();
  const {createReminder, saveReminder} = useReminderActions();
  const {isDenied, requestPermission} = useNotificationPermission();
  const {openSettings} = useHandOff();
  const getTrades = useTradesLookup();
  const savedReminder = useReminder(reminderId);
  const initial = savedReminder ?? draft;
  const initialTradie = useTradie(initial.tradieId);

  const getDefaultTitle = tradie =>
    tradie ? getDefaultReminderTitle(tradie, getTrades(tradie)[0]) : '';

  // The form has closed by the time of a first denial, so its banner cannot show it.
  const enableNotifications = async () => {
    if (!(await requestPermission()) && !isDenied) {
      showToast({
        message: "Saved, but Pegboard can't notify you",
        actions: [{label: 'Open Settings', onPress: openSettings}],
      });
    }
  };

  const editor = useRecordForm({
    schema: createReminderFormSchema({savedDueAt: savedReminder?.dueAt, now}),
    defaultValues: {
      title: initial.title ?? getDefaultTitle(initialTradie),
      tradieId: initial.tradieId ?? null,
      dueAt:
        initial.dueAt ?? getDefaultDueAt(settings.defaultReminderHour, now),
      repeat: initial.repeat ?? 'none',
    },
    onSubmit: async values => {
      // The linked tradie can be deleted from a screen opened above this form.
      const fields = {...values, tradieId: tradie?.id ?? null};
      if (
        await (reminderId
          ? saveReminder(reminderId, fields)
          : createReminder(fields))
      ) {
        editor.close();
        showToast({
          message: reminderId
            ? 'Reminder saved'
            : `Reminder set for ${formatDate(fields.dueAt)}`,
        });
        await enableNotifications();
      }
    },
  });
  const {form} = editor;
  const {field: tradieIdField} = useController({
    control: form.control,
    name: 'tradieId',
  });
  const tradie = useTradie(tradieIdField.value);

  // The title follows the tradie until the user types their own.
  const handleTradieChange = newTradie => {
    const title = form.getValues('title').trim();
    if (newTradie && (title === '' || title === getDefaultTitle(tradie))) {
      form.setValue('title', getDefaultTitle(newTradie), {
        shouldValidate: true,
      });
    }
    tradieIdField.onChange(newTradie?.id ?? null);
  };

  return (
    <FormLayout
      editor={editor}
      title={reminderId ? 'Edit reminder' : 'New reminder'}
      subtitle="Get a prompt when it is time to rebook"
      saveLabel="Save reminder">
      <NotificationsOffBanner subject="This reminder" />
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="What needs doing"
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <TradieField tradie={tradie} onChange={handleTradieChange} />
      <ScheduleFields form={form} savedReminder={savedReminder} />
    </FormLayout>
  );
};

export default ReminderFormScreen;
