import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {formatInitials} from '~utils/format';
import Text from './Text';

const InitialsTile = ({name, size = 46, isRound = false}) => {
  const {colors} = useTheme();
  const borderRadius = isRound ? size / 2 : size * 0.3;

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {backgroundColor: colors.tint, borderRadius, height: size, width: size},
      ]}>
      <Text variant="rowTitle" allowFontScaling={false}>
        {formatInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default InitialsTile;
