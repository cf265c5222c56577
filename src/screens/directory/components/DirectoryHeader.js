import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions} from 'react-native';
import BrandHeader from '~components/BrandHeader';
import {IconButton} from '~components/Common';
import HeaderSearchRow from '~components/HeaderSearchRow';
import MenuSheet from '~components/Overlay/MenuSheet';
import {ADD_TRADIE_OPTIONS} from '~config/addTradieOptions';
import {useOverlay} from '~context/OverlayContext';
import useReminderGroups from '~hooks/useReminderGroups';
import useTradeFilter from '~hooks/useTradeFilter';
import {ROUTES} from '~routes/routeNames';
import {NARROW_SCREEN_WIDTH} from '~theme/metrics';
import {joinLabel} from '~utils/format';
import TradeFilterSheet from './TradeFilterSheet';

const DirectoryHeader = ({directory}) => {
  const navigation = useNavigation();
  const {showSheet} = useOverlay();
  const {width, fontScale} = useWindowDimensions();
  const overdueCount = useReminderGroups().overdue.length;
  const filterCount = useTradeFilter().selectedIds.length;
  const hasTradies = directory.totalCount > 0;

  const handleAddPress = async () => {
    const routeName = await showSheet(MenuSheet, {
      title: 'Add a tradie',
      options: ADD_TRADIE_OPTIONS,
    });
    if (routeName) {
      navigation.navigate(routeName);
    }
  };

  const links = (
    <>
      {hasTradies && (
        <IconButton
          variant="outlined"
          icon="chart-box-outline"
          label="Job log"
          onPress={() => navigation.navigate(ROUTES.jobLog)}
        />
      )}
      <IconButton
        variant="outlined"
        icon="bell-outline"
        label={joinLabel(
          'Reminders',
          overdueCount > 0 && `${overdueCount} overdue`,
        )}
        badgeCount={overdueCount}
        onPress={() => navigation.navigate(ROUTES.reminders)}
      />
      <IconButton
        variant="outlined"
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate(ROUTES.settings)}
      />
    </>
  );

  return (
    <BrandHeader actions={links}>
      {hasTradies && (
        <HeaderSearchRow
          label="Search tradies"
          placeholder={
            width / fontScale < NARROW_SCREEN_WIDTH
              ? 'Search'
              : 'Name, phone or notes'
          }
          value={directory.query}
          onChangeText={directory.setQuery}>
          <IconButton
            variant="header"
            icon="tune-variant"
            iconColor={filterCount > 0 ? 'accent' : 'onHeader'}
            label={joinLabel(
              'Filter by trade',
              filterCount > 0 && `${filterCount} selected`,
            )}
            onPress={() => showSheet(TradeFilterSheet)}
          />
          <IconButton
            variant="accent"
            icon="plus"
            label="Add tradie"
            onPress={handleAddPress}
          />
        </HeaderSearchRow>
      )}
    </BrandHeader>
  );
};

export default DirectoryHeader;
