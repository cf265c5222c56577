import {IconTile} from '~components/Common';
import useTradeAppearance from '~hooks/useTradeAppearance';

const TradeTile = ({tradeId, ...props}) => {
  const {icon, ...tone} = useTradeAppearance(tradeId);
  return <IconTile icon={icon} tone={tone} {...props} />;
};

export default TradeTile;
