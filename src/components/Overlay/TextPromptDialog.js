import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button, TextField} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import useSave from '~hooks/useSave';
import useSingleFlight from '~hooks/useSingleFlight';
import Dialog from './Dialog';

/**
 * Asks for one value that satisfies `schema` and awaits `onSubmit(value)`. Closes
 * with true, or stays open with the input if it rejects.
 */
const TextPromptDialog = ({
  label,
  initialValue = '',
  schema,
  inputProps,
  submitLabel = 'Save',
  isDestructive = false,
  onSubmit,
  onClose,
  ...dialogProps
}) => {
  const {tones} = useTheme();
  const form = useForm({
    defaultValues: {value: initialValue},
    resolver: zodResolver(z.object({value: schema})),
  });
  // On Android a toast would be hidden behind the dialog.
  const save = useSave(message => form.setError('value', {message}));

  const [handleSubmit, isSaving] = useSingleFlight(
    form.handleSubmit(async ({value}) => {
      if (await save(() => onSubmit(value))) {
        onClose(true);
      }
    }),
  );

  // A write that has started cannot be cancelled.
  const handleCancel = () => {
    if (!isSaving) {
      onClose();
    }
  };

  return (
    <Dialog
      tone={isDestructive ? tones.error : tones.neutral}
      onCancel={handleCancel}
      {...dialogProps}>
      <TextField
        form={form}
        name="value"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
        {...inputProps}
      />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isSaving}
        onPress={handleSubmit}
      />
      <Button label="Cancel" variant="secondary" onPress={handleCancel} />
    </Dialog>
  );
};

export default TextPromptDialog;
