import {StyleSheet, View} from 'react-native';
import Icon from './Icon';
import Text from './Text';

const Footnote = ({
  icon,
  color = 'textSecondary',
  numberOfLines,
  style,
  children,
}) => (
  <View style={[styles.footnote, style]}>
    <Icon
      name={icon}
      size={15}
      allowFontScaling
      color={color}
      style={styles.icon}
    />
    <Text
      variant="caption"
      color={color}
      numberOfLines={numberOfLines}
      style={styles.text}>
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  footnote: {flexDirection: 'row', gap: 5, maxWidth: '100%'},
  icon: {marginTop: 1},
  text: {flexShrink: 1},
});

export default Footnote;
