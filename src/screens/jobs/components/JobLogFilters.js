import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';
import MenuSheet from '~components/Overlay/MenuSheet';
import {useOverlay} from '~context/OverlayContext';
import {SPACING} from '~theme/metrics';

const ALL_SITES_OPTION = {value: null, title: 'All sites', icon: 'home-group'};

const JobLogFilters = ({
  jobLog: {years, siteNames, filters, updateFilters},
}) => {
  const {showSheet} = useOverlay();
  const siteLabel = filters.siteName ?? ALL_SITES_OPTION.title;

  const handleSitePress = async () => {
    const siteName = await showSheet(MenuSheet, {
      title: 'Filter by site',
      options: [
        ALL_SITES_OPTION,
        ...siteNames.map(name => ({
          value: name,
          title: name,
          icon: 'home-outline',
        })),
      ],
      selectedValue: filters.siteName,
    });
    if (siteName !== undefined) {
      updateFilters({siteName});
    }
  };

  return (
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
      {(siteNames.length > 0 || filters.siteName !== null) && (
        <Chip
          icon="home-outline"
          trailingIcon="chevron-down"
          label={siteLabel}
          aria-label={`Filter by site, ${siteLabel}`}
          isSelected={filters.siteName !== null}
          onPress={handleSitePress}
          style={styles.site}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  filters: {gap: SPACING.sm},
  years: {marginHorizontal: -SPACING.gutter},
  yearsContent: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter},
  site: {alignSelf: 'flex-start'},
});

export default JobLogFilters;
