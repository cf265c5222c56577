import {StyleSheet} from 'react-native';
import {Chip, ListRow, WrapRow} from '~components/Common';
import TradeChip from '~components/Trade/TradeChip';
import TradePickerSheet from '~components/Trade/TradePickerSheet';
import TradieTile from '~components/Tradie/TradieTile';
import {useOverlay} from '~context/OverlayContext';
import {suggestContactTradeId} from '~domain/contacts/importCandidates';
import useTrades from '~hooks/useTrades';
import {SPACING} from '~theme/metrics';
import {formatContactDetails} from '~utils/format';

/** `onChange` receives the contact's new `tradeIds`. */
const ContactTradeRow = ({draft, onChange}) => {
  const {showSheet} = useOverlay();
  const {trades} = useTrades();
  const findTrade = tradeId => trades.find(({id}) => id === tradeId);
  const chosenTrade = findTrade(draft.tradeIds[0]);
  const suggestedTrade = findTrade(suggestContactTradeId(draft));

  const openPicker = () =>
    showSheet(TradePickerSheet, {
      title: `Trade for ${draft.name}`,
      isSingleChoice: true,
      onChange,
    });

  return (
    <>
      <ListRow
        leading={<TradieTile tradie={draft} size={44} />}
        title={draft.name}
        subtitle={formatContactDetails(draft)}
      />
      <WrapRow style={styles.choices}>
        {chosenTrade && (
          <TradeChip
            trade={chosenTrade}
            isSelected
            trailingIcon="close"
            aria-label={`Remove ${chosenTrade.name} from ${draft.name}`}
            onPress={() => onChange([])}
          />
        )}
        {!chosenTrade && suggestedTrade && (
          <TradeChip
            trade={suggestedTrade}
            label={`${suggestedTrade.name}?`}
            aria-label={`Set ${draft.name} to ${suggestedTrade.name}`}
            onPress={() => onChange([suggestedTrade.id])}
          />
        )}
        <Chip
          trailingIcon="chevron-down"
          label={chosenTrade ? 'Change' : 'Choose trade'}
          aria-label={`Choose trade for ${draft.name}`}
          onPress={openPicker}
        />
      </WrapRow>
    </>
  );
};

const styles = StyleSheet.create({
  choices: {paddingBottom: SPACING.md},
});

export default ContactTradeRow;
