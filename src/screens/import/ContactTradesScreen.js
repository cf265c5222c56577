import {CommonActions} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  CardSegment,
  Chip,
  List,
  Text,
  WrapRow,
} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import TradePickerSheet from '~components/Trade/TradePickerSheet';
import ScreenFooter from '~containers/ScreenFooter';
import ScreenLayout from '~containers/ScreenLayout';
import {useOverlay} from '~context/OverlayContext';
import {useToast} from '~context/ToastContext';
import useSingleFlight from '~hooks/useSingleFlight';
import useTradieActions from '~hooks/useTradieActions';
import {SPACING} from '~theme/metrics';
import {formatCount} from '~utils/format';
import {waitForPaint} from '~utils/scheduling';
import ContactTradeRow from './components/ContactTradeRow';

/** Assigns trades to `drafts`, the tradie fields of the chosen contacts, and imports them. */
const ContactTradesScreen = ({navigation, route}) => {
  const {showSheet} = useOverlay();
  const {showToast} = useToast();
  const {createTradies} = useTradieActions();
  const [drafts, setDrafts] = useState(route.params.drafts);
  // The screen still receives taps during its closing transition.
  const isImportedRef = useRef(false);
  const countText = formatCount(drafts.length, 'tradie');

  const [handleImport, isImporting] = useSingleFlight(async () => {
    await waitForPaint();
    if (!isImportedRef.current && (await createTradies(drafts))) {
      isImportedRef.current = true;
      navigation.popToTop();
      showToast({message: `${countText} added`});
    }
  });

  // The picker keeps the choices, so going back for another contact loses none.
  const updateDrafts = newDrafts => {
    setDrafts(newDrafts);
    navigation.dispatch({
      ...CommonActions.setParams({editedDrafts: newDrafts}),
      source: route.params.pickerKey,
    });
  };

  const handleSetAllPress = () =>
    showSheet(TradePickerSheet, {
      title: 'Trade for everyone',
      isSingleChoice: true,
      onChange: tradeIds =>
        updateDrafts(drafts.map(draft => ({...draft, tradeIds}))),
    });

  const renderDraft = ({item, index}) => (
    <CardSegment isFirst={index === 0} isLast={index === drafts.length - 1}>
      <ContactTradeRow
        draft={item}
        onChange={tradeIds =>
          updateDrafts(
            drafts.map(draft =>
              draft === item ? {...draft, tradeIds} : draft,
            ),
          )
        }
      />
    </CardSegment>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Their trades" subtitle="Step 2 of 2 · Optional" />
      }
      footer={
        <ScreenFooter>
          <Button
            label={`Import ${countText}`}
            isBusy={isImporting}
            onPress={handleImport}
            style={styles.import}
          />
        </ScreenFooter>
      }>
      <List
        data={drafts}
        renderItem={renderDraft}
        ListHeaderComponent={
          <WrapRow style={styles.header}>
            {drafts.length > 1 && (
              <Chip
                icon="tag-multiple-outline"
                label="Set one trade for all"
                onPress={handleSetAllPress}
              />
            )}
            <Text variant="secondary" color="textSecondary">
              Anyone you skip stays Unassigned.
            </Text>
          </WrapRow>
        }
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  header: {paddingBottom: SPACING.md},
  import: {flex: 1},
});

export default ContactTradesScreen;
