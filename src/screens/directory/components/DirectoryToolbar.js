import {StyleSheet} from 'react-native';
import {Text, TextButton, WrapRow} from '~components/Common';
import MenuSheet from '~components/Overlay/MenuSheet';
import TradeChip from '~components/Trade/TradeChip';
import {useOverlay} from '~context/OverlayContext';
import useTradeFilter from '~hooks/useTradeFilter';
import {SPACING} from '~theme/metrics';
import {formatCount} from '~utils/format';

const SORT_ORDER_OPTIONS = [
  {
    value: 'name',
    icon: 'sort-alphabetical-ascending',
    title: 'Name',
    subtitle: 'A to Z',
  },
  {
    value: 'trade',
    icon: 'tag-multiple-outline',
    title: 'Trade',
    subtitle: 'Grouped under headings',
  },
  {
    value: 'rating',
    icon: 'star-outline',
    title: 'Rating',
    subtitle: 'Best first',
  },
  {
    value: 'lastJob',
    icon: 'history',
    title: 'Last job',
    subtitle: 'Most recent first',
  },
];

/** The result count, the Compare and sort controls, and the active trade filter. */
const DirectoryToolbar = ({directory, selection}) => {
  const {showSheet} = useOverlay();
  const {selectedTrades, toggleTrade} = useTradeFilter();
  const sortTitle = SORT_ORDER_OPTIONS.find(
    ({value}) => value === directory.sortOrder,
  ).title;

  const handleSortPress = async () => {
    const sortOrder = await showSheet(MenuSheet, {
      title: 'Sort by',
      options: SORT_ORDER_OPTIONS,
      selectedValue: directory.sortOrder,
    });
    if (sortOrder) {
      directory.setSortOrder(sortOrder);
    }
  };

  return (
    <>
      {selectedTrades.length > 0 && (
        <WrapRow style={styles.filters}>
          {selectedTrades.map(trade => (
            <TradeChip
              key={trade.id}
              trade={trade}
              isSelected
              trailingIcon="close"
              aria-label={`Remove ${trade.name} filter`}
              onPress={() => toggleTrade(trade)}
            />
          ))}
        </WrapRow>
      )}
      <WrapRow gap={SPACING.gutter} rowGap={0} style={styles.toolbar}>
        <Text
          variant="secondary"
          color="textSecondary"
          aria-live="polite"
          style={styles.count}>
          {formatCount(directory.visibleCount, 'tradie')}
        </Text>
        {directory.totalCount > 1 && !selection.isActive && (
          <TextButton
            icon="compare-horizontal"
            label="Compare"
            onPress={selection.start}
          />
        )}
        <TextButton
          icon="sort"
          label={sortTitle}
          aria-label={`Sort by ${sortTitle}`}
          onPress={handleSortPress}
        />
      </WrapRow>
    </>
  );
};

const styles = StyleSheet.create({
  filters: {paddingTop: SPACING.md},
  toolbar: {paddingHorizontal: 2},
  count: {flexGrow: 1},
});

export default DirectoryToolbar;
