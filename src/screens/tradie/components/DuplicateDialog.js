import {Button, DividedCard, TextButton} from '~components/Common';
import Dialog from '~components/Overlay/Dialog';
import TradieSummaryRow from '~components/Tradie/TradieSummaryRow';
import {useTheme} from '~context/ThemeContext';

/** Closes with 'open' or 'save', or with undefined to keep editing. */
const DuplicateDialog = ({tradie, number, onClose}) => {
  const {tones} = useTheme();
  return (
    <Dialog
      icon="account-multiple-outline"
      tone={tones.warning}
      title="Possible duplicate"
      message={`${number} is already saved for:`}
      onCancel={() => onClose()}>
      <DividedCard>
        <TradieSummaryRow tradie={tradie} />
      </DividedCard>
      <Button label="Open existing" onPress={() => onClose('open')} />
      <Button
        label="Save anyway"
        variant="secondary"
        onPress={() => onClose('save')}
      />
      <TextButton label="Keep editing" onPress={() => onClose()} />
    </Dialog>
  );
};

export default DuplicateDialog;
