import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {CARD_PADDING} from '~theme/metrics';
import Card from './Card';

/** One row of a card, so that a virtualized list can draw a card of any length. */
const CardSegment = ({isFirst, isLast, children}) => {
  const {colors} = useTheme();
  return (
    <Card
      style={[
        styles.segment,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}>
      {!isFirst && (
        <View style={[styles.divider, {backgroundColor: colors.border}]} />
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  segment: {paddingHorizontal: CARD_PADDING},
  openTop: {borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0},
  openBottom: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  divider: {height: 1},
});

export default CardSegment;
