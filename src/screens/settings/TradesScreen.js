import {
  DividedCard,
  GroupHeading,
  Icon,
  IconButton,
  IconTile,
  ListRow,
} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import TradeRow from '~components/Trade/TradeRow';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';
import {UNASSIGNED_TRADE} from '~domain/trades';
import useActionMenu from '~hooks/useActionMenu';
import useTradeActions from '~hooks/useTradeActions';
import useTrades from '~hooks/useTrades';
import {formatCount} from '~utils/format';

const TradesScreen = () => {
  const showMenu = useActionMenu();
  const {trades, getTradieCount} = useTrades();
  const {promptNewTrade, promptRenameTrade, confirmDeleteTrade} =
    useTradeActions();
  const customTrades = trades.filter(trade => !trade.isBuiltIn);
  const builtInTrades = trades.filter(trade => trade.isBuiltIn);

  const formatUsage = trade => formatCount(getTradieCount(trade), 'tradie');

  const openMenu = trade =>
    showMenu(trade.name, [
      {
        icon: 'pencil-outline',
        title: 'Rename',
        onPress: () => promptRenameTrade(trade),
      },
      {
        icon: 'trash-can-outline',
        title: 'Delete',
        isDestructive: true,
        onPress: () => confirmDeleteTrade(trade),
      },
    ]);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Trades"
          subtitle="How your tradies are grouped"
          action={
            <IconButton
              variant="accent"
              icon="plus"
              label="Add trade"
              onPress={promptNewTrade}
            />
          }
        />
      }>
      <ScrollContent gap={0}>
        <GroupHeading title="Your trades" />
        <DividedCard>
          {customTrades.map(trade => (
            <TradeRow
              key={trade.id}
              trade={trade}
              value={formatUsage(trade)}
              trailing={<Icon name="dots-vertical" />}
              onPress={() => openMenu(trade)}
            />
          ))}
          {customTrades.length === 0 && (
            <ListRow
              leading={<IconTile icon="plus" size={40} />}
              title="Add custom trade"
              subtitle="Glazier, arborist, pool care and so on"
              onPress={promptNewTrade}
            />
          )}
        </DividedCard>
        <GroupHeading title="Built in" />
        <DividedCard>
          {[...builtInTrades, UNASSIGNED_TRADE].map(trade => (
            <TradeRow key={trade.id} trade={trade} value={formatUsage(trade)} />
          ))}
        </DividedCard>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default TradesScreen;
