import {StyleSheet} from 'react-native';
import {Button} from '~components/Common';
import HeaderSearchRow from '~components/HeaderSearchRow';
import MenuSheet from '~components/Overlay/MenuSheet';
import {useOverlay} from '~context/OverlayContext';
import {CONTROL_HEIGHT} from '~theme/metrics';

const ALL_SITES_OPTION = {value: null, title: 'All sites', icon: 'home-group'};

const JobLogSearchBar = ({jobLog: {siteNames, filters, updateFilters}}) => {
  const {showSheet} = useOverlay();

  const handleSitePress = async () => {
    const siteOptions = siteNames.map(name => ({
      value: name,
      title: name,
      icon: 'home-outline',
    }));
    const siteName = await showSheet(MenuSheet, {
      title: 'Filter by site',
      options: [ALL_SITES_OPTION, ...siteOptions],
      selectedValue: filters.siteName,
    });
    if (siteName !== undefined) {
      updateFilters({siteName});
    }
  };

  return (
    <HeaderSearchRow
      label="Search jobs"
      value={filters.query}
      onChangeText={query => updateFilters({query})}>
      {siteNames.length > 0 && (
        <Button
          variant="header"
          icon="home-outline"
          label="Site"
          aria-label={`Filter by site, ${
            filters.siteName ?? ALL_SITES_OPTION.title
          }`}
          onPress={handleSitePress}
          style={styles.site}
        />
      )}
    </HeaderSearchRow>
  );
};

const styles = StyleSheet.create({
  site: {minHeight: CONTROL_HEIGHT},
});

export default JobLogSearchBar;
