import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';
import {SPACING} from '~theme/metrics';

/** The year choices and the active site filter. */
const JobLogFilters = ({jobLog: {years, filters, updateFilters}}) => (
  <View style={styles.filters}>
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Year"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.years}
      contentContainerStyle={styles.yearsContent}>
      {[null, ...years].map(year => (
        <Chip
          key={year}
          role="radio"
          label={year ?? 'All time'}
          isSelected={year === filters.year}
          onPress={() => updateFilters({year})}
        />
      ))}
    </ScrollView>
    {filters.siteName !== null && (
      <Chip
        icon="home-outline"
        trailingIcon="close"
        label={filters.siteName}
        aria-label={`Remove ${filters.siteName} filter`}
        isSelected
        onPress={() => updateFilters({siteName: null})}
        style={styles.site}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  filters: {gap: SPACING.sm},
  years: {marginHorizontal: -SPACING.gutter},
  yearsContent: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter},
  site: {alignSelf: 'flex-start'},
});

export default JobLogFilters;
