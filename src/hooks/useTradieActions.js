import {useStore} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {findDuplicateTradie} from '~domain/duplicates';
import {addTradies, updateTradie} from '~redux/actions';
import {selectTradies} from '~redux/selectors/collections';
import useCommit from './useCommit';

/** Each write resolves to a falsy value after showing "Couldn't save". */
const useTradieActions = () => {
  const store = useStore();
  const commit = useCommit();
  const {generateId} = useServices();

  return {
    findDuplicate: tradie =>
      findDuplicateTradie(selectTradies(store.getState()), tradie),
    /** Resolves to the new ids. */
    createTradies: async fieldsList => {
      const tradies = fieldsList.map(fields => ({id: generateId(), ...fields}));
      return (await commit(addTradies(tradies)))
        ? tradies.map(({id}) => id)
        : null;
    },
    saveTradie: (id, fields) => commit(updateTradie({id, fields})),
  };
};

export default useTradieActions;
