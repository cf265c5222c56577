import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import DestructiveDialog from '~components/Overlay/DestructiveDialog';
import {useOverlay} from '~context/OverlayContext';
import {useToast} from '~context/ToastContext';
import useSingleFlight from './useSingleFlight';

const DISCARD_DIALOG = {
  icon: 'pencil-off-outline',
  title: 'Discard changes?',
  message: "What you've entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * The state of a form screen. `submit` validates and calls `onSubmit(fields)`,
 * which leaves through `close(navigate)` once saved. Leaving a changed form any
 * other way than `close` or `discard` asks first. A save in progress cannot be
 * discarded, so the form stays open until it ends.
 */
const useRecordForm = ({
  schema,
  defaultValues,
  hasUnsavedDefaults = false,
  onSubmit,
}) => {
  const navigation = useNavigation();
  const {showDialog} = useOverlay();
  const {dismissToast} = useToast();
  const form = useForm({defaultValues, resolver: zodResolver(schema)});
  const isClosedRef = useRef(false);

  // The screen still receives taps during its closing transition.
  const close = (navigate = navigation.goBack) => {
    if (!isClosedRef.current) {
      isClosedRef.current = true;
      navigate();
    }
  };

  const [submit, isSaving] = useSingleFlight(async () => {
    if (!isClosedRef.current) {
      dismissToast();
      await form.handleSubmit(onSubmit)();
    }
  });

  const hasChanges = form.formState.isDirty || hasUnsavedDefaults;
  usePreventRemove(hasChanges || isSaving, async ({data}) => {
    if (
      isClosedRef.current ||
      (!isSaving && (await showDialog(DestructiveDialog, DISCARD_DIALOG)))
    ) {
      navigation.dispatch(data.action);
    }
  });

  const discard = () => {
    if (!isSaving) {
      close();
    }
  };

  return {form, isSaving, submit, close, discard};
};

export default useRecordForm;
