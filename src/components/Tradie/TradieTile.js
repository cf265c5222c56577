import {InitialsTile} from '~components/Common';
import TradeTile from '~components/Trade/TradeTile';

const TradieTile = ({tradie, size}) =>
  tradie.tradeIds.length > 0 ? (
    <TradeTile tradeId={tradie.tradeIds[0]} size={size} />
  ) : (
    <InitialsTile name={tradie.name} size={size} />
  );

export default TradieTile;
