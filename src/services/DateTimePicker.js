import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Button} from '~components/Common';
import Sheet from '~components/Overlay/Sheet';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';

const AndroidPicker = ({mode, value, minimumDate, onClose}) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (event, date) => onClose(date),
      onDismiss: () => onClose(),
      onError: () => onClose(),
    }),
  );

  useEffect(() => {
    openDialog();
    // The system dialog would outlive a cancelled overlay. dismiss rejects only
    // when there is no Activity, and then there is no dialog either.
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(() => {});
    };
  }, [mode]);

  return null;
};

const IosPicker = ({title, mode, value, minimumDate, onClose}) => {
  const {colors, isDark} = useTheme();
  const [date, setDate] = useState(value);

  return (
    <Sheet title={title} isDraggable={false} onClose={onClose}>
      {close => (
        <>
          <NativePicker
            accessibilityLabel={title}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={date}
            minimumDate={minimumDate}
            onValueChange={(event, pickedDate) => setDate(pickedDate)}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.picker}
          />
          <Button
            label="Done"
            onPress={() => close(date)}
            style={styles.done}
          />
        </>
      )}
    </Sheet>
  );
};

/**
 * The system picker, for showSheet. `mode` is 'date' or 'time'. Closes with the
 * picked Date, or with undefined on cancel.
 */
const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
  done: {marginHorizontal: SPACING.gutter, marginTop: SPACING.sm},
});

export default DateTimePicker;
