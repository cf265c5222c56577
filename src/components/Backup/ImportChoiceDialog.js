import {DividedCard, Icon, ListRow} from '~components/Common';
import ChoiceDialog, {CANCEL_CHOICE} from '~components/Overlay/ChoiceDialog';
import {hasUserRecords} from '~domain/collections';
import {formatRecordCounts} from '~utils/format';

/** Closes with 'merge' or 'replace'. */
const ImportChoiceDialog = ({backup, local, onClose}) => (
  <ChoiceDialog
    icon="tray-arrow-down"
    toneName="neutral"
    title="Import this backup?"
    message={`It holds ${formatRecordCounts(backup)}.`}
    content={
      <DividedCard>
        <ListRow
          leading={<Icon name="call-merge" size={22} />}
          title="Merge"
          titleVariant="rowTitle"
          subtitle="Adds what is new and keeps the latest version of the rest. Nothing is removed."
          hasChevron
          onPress={() => onClose('merge')}
        />
        <ListRow
          leading={<Icon name="restore" size={22} />}
          title="Replace"
          titleVariant="rowTitle"
          subtitle={
            hasUserRecords(local)
              ? `Removes the ${formatRecordCounts(
                  local,
                )} on this phone, with its trades and settings.`
              : 'Restores everything in the backup, including its settings.'
          }
          hasChevron
          onPress={() => onClose('replace')}
        />
      </DividedCard>
    }
    choices={[CANCEL_CHOICE]}
    onClose={onClose}
  />
);

export default ImportChoiceDialog;
