import {useController} from 'react-hook-form';
import {Chip, Field, WrapRow} from '~components/Common';
import TradeChip from '~components/Trade/TradeChip';
import TradePickerSheet from '~components/Trade/TradePickerSheet';
import {useOverlay} from '~context/OverlayContext';
import useTradesLookup from '~hooks/useTradesLookup';
import {toggleItem} from '~utils/toggleItem';

const TradesField = ({form, highlightLabel}) => {
  const {showSheet} = useOverlay();
  const getTrades = useTradesLookup();
  const {value: tradeIds, onChange} = useController({
    control: form.control,
    name: 'tradeIds',
  }).field;
  const trades = tradeIds.length > 0 ? getTrades({tradeIds}) : [];

  return (
    <Field label="Trades" highlightLabel={highlightLabel}>
      <WrapRow>
        {trades.map(trade => (
          <TradeChip
            key={trade.id}
            trade={trade}
            isSelected
            trailingIcon="close"
            aria-label={`Remove ${trade.name}`}
            onPress={() => onChange(toggleItem(tradeIds, trade.id))}
          />
        ))}
        <Chip
          icon="plus"
          label="Choose trades"
          onPress={() =>
            showSheet(TradePickerSheet, {
              title: 'Choose trades',
              initialIds: tradeIds,
              onChange,
            })
          }
        />
      </WrapRow>
    </Field>
  );
};

export default TradesField;
