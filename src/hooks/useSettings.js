import {useSelector} from 'react-redux';
import {formatMoney} from '~domain/money';
import {updateSettings} from '~redux/actions';
import {selectSettings} from '~redux/selectors/collections';
import useCommit from './useCommit';

const useSettings = () => {
  const settings = useSelector(selectSettings);
  const commit = useCommit();

  return {
    settings,
    saveSettings: changes => commit(updateSettings(changes)),
    formatCost: cents => formatMoney(cents, settings.currencySymbol),
  };
};

export default useSettings;
