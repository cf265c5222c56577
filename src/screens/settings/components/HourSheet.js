import {ChipGroup} from '~components/Common';
import Sheet from '~components/Overlay/Sheet';
import SheetBody from '~components/Overlay/SheetBody';
import useColumnStyle from '~hooks/useColumnStyle';
import {formatHour} from '~utils/format';

const HOUR_OPTIONS = Array.from({length: 24}, (_, hour) => ({
  value: hour,
  label: formatHour(hour),
}));

/** Closes with the chosen hour, 0 to 23. */
const HourSheet = ({hour, onClose}) => {
  const chipStyle = useColumnStyle(76);
  return (
    <Sheet title="Default reminder time" onClose={onClose}>
      {close => (
        <SheetBody>
          <ChipGroup
            label="Hour"
            options={HOUR_OPTIONS}
            value={hour}
            onChange={close}
            chipStyle={chipStyle}
          />
        </SheetBody>
      )}
    </Sheet>
  );
};

export default HourSheet;
