import {StyleSheet, View} from 'react-native';
import BusyOverlay from '~components/Overlay/BusyOverlay';
import {useTheme} from '~context/ThemeContext';

/** While `busyLabel` is set, a progress overlay covers the screen. */
const ScreenLayout = ({header, footer, busyLabel, children}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.fill, {backgroundColor: colors.background}]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
      {busyLabel && <BusyOverlay label={busyLabel} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default ScreenLayout;
