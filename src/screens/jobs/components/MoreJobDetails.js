import {useState} from 'react';
import {DividedCard, Icon, ListRow} from '~components/Common';
import SiteField from './SiteField';
import WarrantyField from './WarrantyField';

// It never collapses again, so a value or an error cannot be hidden.
const MoreJobDetails = ({form}) => {
  const [isExpanded, setIsExpanded] = useState(() =>
    form.getValues(['siteName', 'warrantyEndDate']).some(Boolean),
  );

  return isExpanded ? (
    <>
      <SiteField form={form} />
      <WarrantyField form={form} />
    </>
  ) : (
    <DividedCard>
      <ListRow
        title="More details"
        subtitle="Site and warranty"
        trailing={<Icon name="chevron-down" />}
        aria-expanded={false}
        onPress={() => setIsExpanded(true)}
      />
    </DividedCard>
  );
};

export default MoreJobDetails;
