import {useDispatch} from 'react-redux';
import DestructiveDialog from '~components/Overlay/DestructiveDialog';
import TextPromptDialog from '~components/Overlay/TextPromptDialog';
import {useOverlay} from '~context/OverlayContext';
import {useServices} from '~context/ServicesContext';
import {tradeNameSchema} from '~domain/schemas/trade';
import {findTradeByName} from '~domain/trades';
import {addTrade, deleteTrade, renameTrade} from '~redux/actions';
import {commitChange} from '~redux/thunks/commitChange';
import {formatCount} from '~utils/format';
import useCommit from './useCommit';
import useTrades from './useTrades';

const describeDeletion = tradieCount =>
  tradieCount === 0
    ? 'No tradies have this trade.'
    : `It will be removed from ${formatCount(
        tradieCount,
        'tradie',
      )}. Anyone left with no trade becomes Unassigned.`;

const useTradeActions = () => {
  const dispatch = useDispatch();
  const commit = useCommit();
  const {generateId} = useServices();
  const {showDialog} = useOverlay();
  const {trades, getTradieCount} = useTrades();

  const promptName = ({id, name}, title, createAction) =>
    showDialog(TextPromptDialog, {
      icon: 'tag-outline',
      title,
      label: 'Trade name',
      initialValue: name,
      schema: tradeNameSchema.refine(
        newName =>
          !findTradeByName(
            trades.filter(trade => trade.id !== id),
            newName,
          ),
        'You already have that trade',
      ),
      inputProps: {
        autoCapitalize: 'sentences',
        placeholder: 'For example, Glazier',
      },
      onSubmit: newName =>
        dispatch(commitChange(createAction({id, name: newName}))),
    });

  return {
    /** Resolves to the id of the new trade, or to null on cancel. */
    promptNewTrade: async () => {
      const id = generateId();
      return (await promptName({id}, 'New trade', addTrade)) ? id : null;
    },
    promptRenameTrade: trade => promptName(trade, 'Rename trade', renameTrade),
    confirmDeleteTrade: async trade => {
      const isConfirmed = await showDialog(DestructiveDialog, {
        title: `Delete ${trade.name}?`,
        message: describeDeletion(getTradieCount(trade)),
        confirmLabel: 'Delete trade',
      });
      if (isConfirmed) {
        await commit(deleteTrade({id: trade.id}));
      }
    },
  };
};

export default useTradeActions;
