import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, List, SearchField, StateMessage} from '~components/Common';
import Sheet from '~components/Overlay/Sheet';
import useTradieSearch from '~hooks/useTradieSearch';
import {SPACING} from '~theme/metrics';
import TradieSummaryRow from './TradieSummaryRow';

const LIST_HEIGHT_RATIO = 0.62;

/** Closes with the chosen tradie. */
const TradiePickerSheet = ({title, selectedId, onClose}) => {
  const {height} = useWindowDimensions();
  const [query, setQuery] = useState('');
  const tradies = useTradieSearch(query);

  const emptyState = query ? (
    <StateMessage
      icon="account-search-outline"
      title="No matches"
      message="Try a name, business or trade."
    />
  ) : (
    <StateMessage
      icon="account-outline"
      title="No tradies yet"
      message="Add one from your directory, then choose them here."
    />
  );

  return (
    <Sheet title={title} isDraggable={false} onClose={onClose}>
      {close => (
        <>
          <SearchField
            label="Find a tradie"
            value={query}
            onChangeText={setQuery}
            hasBorder
            style={styles.search}
          />
          <View style={[styles.list, {height: height * LIST_HEIGHT_RATIO}]}>
            <List
              data={tradies}
              scrollResetKey={query}
              keyExtractor={tradie => tradie.id}
              contentContainerStyle={styles.listContent}
              ListEmptyComponent={emptyState}
              renderItem={({item: tradie}) => (
                <TradieSummaryRow
                  tradie={tradie}
                  role="radio"
                  aria-checked={tradie.id === selectedId}
                  trailing={
                    tradie.id === selectedId && (
                      <Icon name="check" size={24} color="primary" />
                    )
                  }
                  onPress={() => close(tradie)}
                  style={styles.row}
                />
              )}
            />
          </View>
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: {marginHorizontal: SPACING.gutter, marginVertical: SPACING.xs},
  list: {flexShrink: 1},
  listContent: {paddingBottom: 0, paddingTop: SPACING.xs},
  row: {paddingVertical: SPACING.sm},
});

export default TradiePickerSheet;
