import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {Button, GroupHeading, List, StateMessage} from '~components/Common';
import useTradeFilter from '~hooks/useTradeFilter';
import {ROUTES} from '~routes/routeNames';
import {SPACING} from '~theme/metrics';
import {getRowKey, getRowType} from '~utils/sections';
import DirectoryNotices from './DirectoryNotices';
import DirectoryToolbar from './DirectoryToolbar';
import TradieRow from './TradieRow';

const DirectoryList = ({directory, selection}) => {
  const navigation = useNavigation();
  const {selectedIds: filterIds} = useTradeFilter();

  const openTradie = useCallback(
    tradie => navigation.navigate(ROUTES.tradieDetail, {tradieId: tradie.id}),
    [navigation],
  );

  const renderRow = ({item: {section, record: tradie}}) => {
    if (!tradie) {
      return <GroupHeading title={section.title} />;
    }
    if (!selection.isActive) {
      return <TradieRow tradie={tradie} onPress={openTradie} />;
    }
    const isChecked = selection.selectedIds.includes(tradie.id);
    return (
      <TradieRow
        tradie={tradie}
        isChecked={isChecked}
        disabled={selection.isFull && !isChecked}
        onPress={selection.toggleTradie}
      />
    );
  };

  return (
    <List
      data={directory.rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      scrollResetKey={[
        directory.query,
        directory.sortOrder,
        ...filterIds,
      ].join()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {directory.query === '' && !selection.isActive && (
            <DirectoryNotices />
          )}
          <DirectoryToolbar directory={directory} selection={selection} />
        </>
      }
      ListEmptyComponent={
        <StateMessage
          icon="account-search-outline"
          title="No matches"
          message="Search looks at names, trades, numbers, addresses, notes and job titles.">
          <Button
            label="Show all tradies"
            variant="secondary"
            onPress={directory.clearFilters}
          />
        </StateMessage>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.xs},
});

export default DirectoryList;
