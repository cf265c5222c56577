import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';
import Text from './Text';

const LoadingState = ({label, style}) => {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.state, style]}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text color="textSecondary">{label}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
});

export default LoadingState;
