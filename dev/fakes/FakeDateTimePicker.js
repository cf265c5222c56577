import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {Button} from '~components/Common';
import Sheet from '~components/Overlay/Sheet';
import SheetBody from '~components/Overlay/SheetBody';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';
import {FONTS} from '~theme/typography';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** Stands in for the system picker with an HTML date or time input. */
const FakeDateTimePicker = ({title, mode, value, minimumDate, onClose}) => {
  const {colors} = useTheme();
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const date = parse(text, PATTERNS[mode], value);
  const inputStyle = {
    background: colors.background,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: RADIUS.input,
    color: colors.text,
    font: `17px ${FONTS.regular}`,
    padding: SPACING.md,
  };

  return (
    <Sheet title={title} isDraggable={false} onClose={onClose}>
      {close => (
        <SheetBody
          footer={
            <Button
              label="Done"
              disabled={!isValid(date) || date < minimumDate}
              onPress={() => close(date)}
            />
          }>
          <input
            type={mode}
            aria-label="Picker value"
            value={text}
            onChange={event => setText(event.target.value)}
            style={inputStyle}
          />
        </SheetBody>
      )}
    </Sheet>
  );
};

export default FakeDateTimePicker;
