import {Footnote} from '~components/Common';
import {useNow} from '~context/NowContext';
import {formatWarranty} from '~utils/format';

const WarrantyNote = ({job}) => {
  const text = formatWarranty(job, useNow());
  return (
    text && (
      <Footnote icon="shield-check-outline" color="success">
        {text}
      </Footnote>
    )
  );
};

export default WarrantyNote;
