import {useWatch} from 'react-hook-form';
import {Chip, TextField, WrapRow} from '~components/Common';
import useSiteSuggestions from '~hooks/useSiteSuggestions';

const SiteField = ({form}) => {
  const suggestions = useSiteSuggestions(
    useWatch({control: form.control, name: 'siteName'}),
  );
  const chooseSite = siteName =>
    form.setValue('siteName', siteName, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <>
      <TextField
        form={form}
        name="siteName"
        label="Site"
        icon="home-outline"
        placeholder="Property or project"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <WrapRow>
          {suggestions.map(siteName => (
            <Chip
              key={siteName}
              icon="history"
              label={siteName}
              onPress={() => chooseSite(siteName)}
            />
          ))}
        </WrapRow>
      )}
    </>
  );
};

export default SiteField;
