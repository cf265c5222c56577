import {useDispatch} from 'react-redux';
import {commitChange} from '~redux/thunks/commitChange';
import useSave from './useSave';

/** Returns `commit(action)`, which resolves to false after showing "Couldn't save". */
const useCommit = () => {
  const dispatch = useDispatch();
  const save = useSave();
  return action => save(() => dispatch(commitChange(action)));
};

export default useCommit;
