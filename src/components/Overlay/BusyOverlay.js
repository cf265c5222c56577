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
      aria-modal
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {backgroundColor: colors.scrim},
      ]}>
      <Card>
        <LoadingState label={label} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {alignItems: 'center', justifyContent: 'center'},
});

export default BusyOverlay;
