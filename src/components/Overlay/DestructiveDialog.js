import ChoiceDialog, {CANCEL_CHOICE} from './ChoiceDialog';

/** Closes with true if the user confirms. */
const DestructiveDialog = ({
  icon = 'trash-can-outline',
  confirmLabel,
  cancelLabel = CANCEL_CHOICE.label,
  ...props
}) => (
  <ChoiceDialog
    icon={icon}
    toneName="error"
    choices={[
      {label: confirmLabel, value: true, variant: 'danger'},
      {...CANCEL_CHOICE, label: cancelLabel},
    ]}
    {...props}
  />
);

export default DestructiveDialog;
