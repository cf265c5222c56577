import {StyleSheet} from 'react-native';
import {CheckMark, ListRow} from '~components/Common';
import TradeTile from './TradeTile';

/** A trade in a list. It is a checkbox when `isChecked` is given. */
const TradeRow = ({trade, isChecked, ...props}) => {
  const checkboxProps = isChecked !== undefined && {
    role: 'checkbox',
    'aria-checked': isChecked,
    trailing: <CheckMark isChecked={isChecked} />,
  };
  return (
    <ListRow
      leading={<TradeTile tradeId={trade.id} size={40} />}
      title={trade.name}
      style={styles.row}
      {...checkboxProps}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: 6},
});

export default TradeRow;
