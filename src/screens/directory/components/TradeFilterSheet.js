import {Button} from '~components/Common';
import Sheet from '~components/Overlay/Sheet';
import SheetBody from '~components/Overlay/SheetBody';
import TradeRow from '~components/Trade/TradeRow';
import {formatInteger} from '~domain/money';
import {UNASSIGNED_TRADE} from '~domain/trades';
import useTradeFilter from '~hooks/useTradeFilter';
import useTrades from '~hooks/useTrades';
import {formatCount, joinLabel} from '~utils/format';

const TradeFilterSheet = ({onClose}) => {
  const {trades, getTradieCount} = useTrades();
  const {selectedIds, matchCount, toggleTrade, clearTrades} = useTradeFilter();
  const allTrades = [...trades, UNASSIGNED_TRADE];
  const usedTrades = allTrades.filter(trade => getTradieCount(trade) > 0);
  const unusedTrades = allTrades.filter(trade => getTradieCount(trade) === 0);

  return (
    <Sheet
      title="Filter by trade"
      action={{
        label: 'Clear',
        onPress: clearTrades,
        disabled: selectedIds.length === 0,
      }}
      onClose={onClose}>
      {close => (
        <SheetBody
          footer={
            <Button
              label={`Show ${formatCount(matchCount, 'tradie')}`}
              onPress={() => close()}
            />
          }>
          {[...usedTrades, ...unusedTrades].map(trade => (
            <TradeRow
              key={trade.id}
              trade={trade}
              value={formatInteger(getTradieCount(trade))}
              aria-label={joinLabel(
                trade.name,
                formatCount(getTradieCount(trade), 'tradie'),
              )}
              isChecked={selectedIds.includes(trade.id)}
              onPress={() => toggleTrade(trade)}
            />
          ))}
        </SheetBody>
      )}
    </Sheet>
  );
};

export default TradeFilterSheet;
