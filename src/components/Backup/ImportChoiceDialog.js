import {DividedCard, Icon, ListRow} from '~components/Common';
import ChoiceDialog, {CANCEL_CHOICE} from '~components/Overlay/ChoiceDialog';
import {hasUserRecords} from '~domain/collections';
import {formatRecordCounts} from '~utils/format';

const MERGE_OPTION = {
  mode: 'merge',
  icon: 'call-merge',
  title: 'Merge',
  subtitle:
    "Adds what is new and keeps the latest version of the rest, and this phone's settings. Nothing is removed.",
};

const REPLACE_OPTION = {
  mode: 'replace',
  icon: 'restore',
  title: 'Replace',
  subtitle: 'Restores everything in the backup, including its settings.',
};

/** The safer choice is first: Merge, unless there is nothing to lose. */
const listOptions = local => {
  if (!hasUserRecords(local)) {
    return [REPLACE_OPTION, MERGE_OPTION];
  }
  const recordCounts = formatRecordCounts(local);
  const subtitle = `Removes the ${recordCounts} on this phone, with its trades and settings.`;
  return [MERGE_OPTION, {...REPLACE_OPTION, subtitle}];
};

/** Closes with 'merge' or 'replace'. */
const ImportChoiceDialog = ({backup, local, onClose}) => (
  <ChoiceDialog
    icon="tray-arrow-down"
    toneName="neutral"
    title="Import this backup?"
    message={`It holds ${formatRecordCounts(backup)}.`}
    content={
      <DividedCard>
        {listOptions(local).map(({mode, icon, title, subtitle}) => (
          <ListRow
            key={mode}
            leading={<Icon name={icon} size={22} />}
            title={title}
            titleVariant="rowTitle"
            subtitle={subtitle}
            hasChevron
            onPress={() => onClose(mode)}
          />
        ))}
      </DividedCard>
    }
    choices={[CANCEL_CHOICE]}
    onClose={onClose}
  />
);

export default ImportChoiceDialog;
