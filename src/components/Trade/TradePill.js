import {Pill} from '~components/Common';
import useTradeAppearance from '~hooks/useTradeAppearance';

/** `otherCount` is the number of further trades that the pill stands for. */
const TradePill = ({trade, otherCount = 0}) => (
  <Pill
    label={otherCount > 0 ? `${trade.name} +${otherCount}` : trade.name}
    tone={useTradeAppearance(trade.id)}
  />
);

export default TradePill;
