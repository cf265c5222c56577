import {useSelector} from 'react-redux';
import {selectReminder} from '~redux/selectors/collections';

const useReminder = reminderId =>
  useSelector(state => selectReminder(state, reminderId));

export default useReminder;
