import {shallowEqual, useSelector} from 'react-redux';
import {selectSearchExcerpt} from '~redux/selectors/directory';

/** Returns the hidden field of `tradie` that the Directory search matched, or null. */
const useSearchExcerpt = tradie =>
  useSelector(state => selectSearchExcerpt(state, tradie), shallowEqual);

export default useSearchExcerpt;
