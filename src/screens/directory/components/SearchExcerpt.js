import {StyleSheet, View} from 'react-native';
import {Footnote} from '~components/Common';
import WarrantyNote from '~components/Job/WarrantyNote';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';

const FIELD_ICONS = {
  trade: 'tag-outline',
  job: 'clipboard-text-outline',
  notes: 'note-text-outline',
  address: 'map-marker-outline',
  phone: 'phone-outline',
};

const SearchExcerpt = ({excerpt}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.excerpt, {backgroundColor: colors.background}]}>
      <Footnote
        icon={FIELD_ICONS[excerpt.field]}
        color="text"
        numberOfLines={2}>
        {excerpt.text}
      </Footnote>
      {excerpt.job && <WarrantyNote job={excerpt.job} />}
    </View>
  );
};

const styles = StyleSheet.create({
  excerpt: {borderRadius: RADIUS.input, gap: SPACING.xs, padding: SPACING.sm},
});

export default SearchExcerpt;
