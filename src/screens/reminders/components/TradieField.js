import {StyleSheet} from 'react-native';
import {Card, Field, IconButton, IconTile, ListRow} from '~components/Common';
import {useOverlay} from '~context/OverlayContext';
import {CARD_PADDING} from '~theme/metrics';
import TradiePickerSheet from '~components/Tradie/TradiePickerSheet';
import TradieSummaryRow from '~components/Tradie/TradieSummaryRow';

/** An optional link to a tradie. `onChange` receives a tradie, or null to unlink. */
const TradieField = ({tradie, onChange}) => {
  const {showSheet} = useOverlay();

  const handlePress = async () => {
    const chosenTradie = await showSheet(TradiePickerSheet, {
      title: 'Choose a tradie',
      selectedId: tradie?.id,
    });
    if (chosenTradie) {
      onChange(chosenTradie);
    }
  };

  return (
    <Field label="Tradie">
      <Card style={styles.card}>
        {tradie ? (
          <>
            <TradieSummaryRow
              tradie={tradie}
              aria-label={`Tradie, ${tradie.name}`}
              onPress={handlePress}
              style={styles.row}
            />
            <IconButton
              icon="close"
              label="Unlink tradie"
              onPress={() => onChange(null)}
            />
          </>
        ) : (
          <ListRow
            leading={<IconTile icon="account-search-outline" />}
            title="Choose a tradie"
            subtitle="Optional"
            hasChevron
            onPress={handlePress}
            style={styles.row}
          />
        )}
      </Card>
    </Field>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', flexDirection: 'row'},
  row: {flex: 1, paddingHorizontal: CARD_PADDING},
});

export default TradieField;
