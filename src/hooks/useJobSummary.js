import {shallowEqual, useSelector} from 'react-redux';
import {selectJobSummary} from '~redux/selectors/collections';

/** Re-renders only when the figures of this tradie change. */
const useJobSummary = tradie =>
  useSelector(state => selectJobSummary(state, tradie), shallowEqual);

export default useJobSummary;
