import {ListRow} from '~components/Common';
import useTradesLookup from '~hooks/useTradesLookup';
import {getDistinctBusinessName} from '~utils/format';
import TradieTile from './TradieTile';

const TradieSummaryRow = ({tradie, ...props}) => {
  const [firstTrade] = useTradesLookup()(tradie);
  return (
    <ListRow
      leading={<TradieTile tradie={tradie} />}
      title={tradie.name}
      titleVariant="rowTitle"
      subtitle={getDistinctBusinessName(tradie) ?? firstTrade.name}
      {...props}
    />
  );
};

export default TradieSummaryRow;
