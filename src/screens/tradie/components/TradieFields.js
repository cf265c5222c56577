import {TextField} from '~components/Common';
import PhonesField from './PhonesField';
import TradesField from './TradesField';

/** Each field that has a value in `foundFields` is marked as coming from the website. */
const TradieFields = ({form, foundFields = {}}) => {
  const getFieldProps = name => ({
    form,
    name,
    highlightLabel: foundFields[name]?.length > 0 ? 'From website' : undefined,
  });

  return (
    <>
      <TextField
        {...getFieldProps('name')}
        label="Name"
        placeholder="Person or business"
        autoCapitalize="words"
        autoCorrect={false}
        nextName="businessName"
      />
      <TextField
        {...getFieldProps('businessName')}
        label="Business name"
        placeholder="Optional"
        autoCapitalize="words"
        nextName="phones.0.number"
      />
      <TradesField {...getFieldProps('tradeIds')} />
      <PhonesField {...getFieldProps('phones')} />
      <TextField
        {...getFieldProps('email')}
        label="Email"
        icon="email-outline"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        nextName="website"
      />
      <TextField
        {...getFieldProps('website')}
        label="Website"
        icon="web"
        placeholder="Optional"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        nextName="address"
      />
      <TextField
        {...getFieldProps('address')}
        label="Suburb or address"
        icon="map-marker-outline"
        placeholder="Optional"
        autoCapitalize="words"
        nextName="notes"
      />
      <TextField
        {...getFieldProps('notes')}
        label="Notes"
        placeholder="Who recommended them, call-out fee, best time to ring"
        multiline
      />
    </>
  );
};

export default TradieFields;
