import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import Icon from './Icon';

/** An icon on a rounded square. `tone` is `{fill, content}` and defaults to neutral. */
const IconTile = ({icon, tone, size = 46, isRound = false, style}) => {
  const {tones} = useTheme();
  const {fill, content} = tone ?? tones.neutral;
  const borderRadius = isRound ? size / 2 : size * 0.3;

  return (
    <View
      style={[
        styles.tile,
        {backgroundColor: fill, borderRadius, height: size, width: size},
        style,
      ]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        style={{color: content}}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
