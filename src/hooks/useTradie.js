import {useSelector} from 'react-redux';
import {selectTradiesById} from '~redux/selectors/collections';

/** Returns undefined if `tradieId` is unset or the tradie has been deleted. */
const useTradie = tradieId =>
  useSelector(state => selectTradiesById(state).get(tradieId));

export default useTradie;
