import {Chip} from '~components/Common';
import useTradeAppearance from '~hooks/useTradeAppearance';

const TradeChip = ({trade, ...props}) => (
  <Chip
    label={trade.name}
    icon={useTradeAppearance(trade.id).icon}
    {...props}
  />
);

export default TradeChip;
