import {parseISO} from 'date-fns/parseISO';
import {useOverlay} from '~context/OverlayContext';
import {useServices} from '~context/ServicesContext';

/**
 * Returns `pickDate({title, mode, value, minimum})`, where `value` and `minimum`
 * are local ISO text. It resolves to a Date, or to undefined on cancel.
 */
const useDatePicker = () => {
  const {DateTimePicker} = useServices();
  const {showSheet} = useOverlay();

  return ({title, mode = 'date', value, minimum}) =>
    showSheet(DateTimePicker, {
      title,
      mode,
      value: parseISO(value),
      minimumDate: minimum && parseISO(minimum),
    });
};

export default useDatePicker;
