import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {RADIUS} from '~theme/metrics';

const Card = ({style, ...props}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.border},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, borderWidth: 1},
});

export default Card;
