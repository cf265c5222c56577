import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useNow} from '~context/NowContext';
import {isBackupDue} from '~domain/backupPrompt';
import {selectCollections} from '~redux/selectors/collections';
import useSettings from './useSettings';

const useBackupPrompt = () => {
  const collections = useSelector(selectCollections);
  const now = useNow();
  const {saveSettings} = useSettings();

  return {
    isVisible: useMemo(() => isBackupDue(collections, now), [collections, now]),
    dismissPrompt: () =>
      saveSettings({backupPromptDismissedAt: now.toISOString()}),
  };
};

export default useBackupPrompt;
