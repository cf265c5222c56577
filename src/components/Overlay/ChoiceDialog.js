import {Button} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import Dialog from './Dialog';

export const CANCEL_CHOICE = {label: 'Cancel', variant: 'secondary'};

/**
 * Closes with the `value` of the chosen `{label, value, variant}`, or with
 * undefined on cancel. `toneName` colours the icon.
 */
const ChoiceDialog = ({
  toneName = 'warning',
  content,
  choices,
  onClose,
  ...dialogProps
}) => {
  const {tones} = useTheme();
  return (
    <Dialog tone={tones[toneName]} onCancel={() => onClose()} {...dialogProps}>
      {content}
      {choices.map(({label, value, variant}) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          onPress={() => onClose(value)}
        />
      ))}
    </Dialog>
  );
};

export default ChoiceDialog;
