import {useSelector} from 'react-redux';
import {selectTradesLookup} from '~redux/selectors/collections';

/** Returns `getTrades(tradie)`, whose result is never empty. */
const useTradesLookup = () => useSelector(selectTradesLookup);

export default useTradesLookup;
