import {StyleSheet, View} from 'react-native';
import {Card, LoadingState} from '~components/Common';
import {useTheme} from '~context/ThemeContext';
import useAnnouncement from '~hooks/useAnnouncement';

// A plain view rather than a Modal, so that a system picker can open above it.
const BusyOverlay = ({label}) => {
  const {colors} = useTheme();
  useAnnouncement(label);
  return (
    <View
      accessibilityViewIsModal
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {backgroundColor: colors.scrim},
      ]}>
      <Card>
        <LoadingState label={label} style={styles.progress} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {alignItems: 'center', justifyContent: 'center'},
  // In Yoga, a growing child would stretch the card to the full height.
  progress: {flexGrow: 0},
});

export default BusyOverlay;
