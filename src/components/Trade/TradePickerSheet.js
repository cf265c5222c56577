import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconTile, ListRow} from '~components/Common';
import Sheet from '~components/Overlay/Sheet';
import SheetBody from '~components/Overlay/SheetBody';
import useTradeActions from '~hooks/useTradeActions';
import useTrades from '~hooks/useTrades';
import {toggleItem} from '~utils/toggleItem';
import TradeRow from './TradeRow';

/**
 * Calls `onChange(tradeIds)` on each change, so dismissing the sheet loses
 * nothing. With `isSingleChoice` it closes on the first choice.
 */
const TradePickerSheet = ({
  title,
  initialIds = [],
  isSingleChoice = false,
  onChange,
  onClose,
}) => {
  const {trades} = useTrades();
  const {promptNewTrade} = useTradeActions();
  const [selectedIds, setSelectedIds] = useState(initialIds);

  const toggleTrade = tradeId => {
    const tradeIds = isSingleChoice
      ? [tradeId]
      : toggleItem(selectedIds, tradeId);
    setSelectedIds(tradeIds);
    onChange(tradeIds);
  };

  const renderBody = close => {
    const handleTradePress = trade => {
      toggleTrade(trade.id);
      if (isSingleChoice) {
        close();
      }
    };

    const handleAddPress = async () => {
      const tradeId = await promptNewTrade();
      if (tradeId) {
        toggleTrade(tradeId);
        close();
      }
    };

    return (
      <SheetBody
        footer={
          !isSingleChoice && <Button label="Done" onPress={() => close()} />
        }>
        <ListRow
          leading={<IconTile icon="plus" size={40} />}
          title="Add custom trade"
          onPress={handleAddPress}
          style={styles.addRow}
        />
        {trades.map(trade => (
          <TradeRow
            key={trade.id}
            trade={trade}
            isChecked={
              isSingleChoice ? undefined : selectedIds.includes(trade.id)
            }
            onPress={() => handleTradePress(trade)}
          />
        ))}
      </SheetBody>
    );
  };

  return (
    <Sheet title={title} onClose={onClose}>
      {renderBody}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  addRow: {paddingVertical: 6},
});

export default TradePickerSheet;
