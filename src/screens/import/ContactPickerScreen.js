import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, LoadingState, SearchField, Text} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import ScreenFooter from '~containers/ScreenFooter';
import ScreenLayout from '~containers/ScreenLayout';
import useContactCandidates from '~hooks/useContactCandidates';
import {ROUTES} from '~routes/routeNames';
import {toggleItem} from '~utils/toggleItem';
import ContactList from './components/ContactList';
import NoContacts from './components/NoContacts';

const ContactPickerScreen = ({navigation, route}) => {
  const {status, candidates, retryLoad} = useContactCandidates();
  const [query, setQuery] = useState('');
  const [selectedKeys, setSelectedKeys] = useState([]);
  const hasContacts = candidates.length > 0;
  const selected = candidates.filter(({key}) => selectedKeys.includes(key));

  const toggleCandidate = useCallback(
    ({key}) => setSelectedKeys(keys => toggleItem(keys, key)),
    [],
  );

  const getDraft = ({fields}) =>
    route.params?.editedDrafts.find(
      draft => draft.sourceContactId === fields.sourceContactId,
    ) ?? fields;

  const handleNextPress = () =>
    navigation.navigate(ROUTES.contactTrades, {
      drafts: selected.map(getDraft),
      pickerKey: route.key,
    });

  const header = (
    <ScreenHeader
      title="Phone contacts"
      subtitle="Step 1 of 2 · Choose your tradies">
      {hasContacts && (
        <SearchField
          label="Search contacts"
          value={query}
          onChangeText={setQuery}
        />
      )}
    </ScreenHeader>
  );

  if (!hasContacts) {
    return (
      <ScreenLayout header={header}>
        {status === 'loading' ? (
          <LoadingState label="Reading your contacts…" />
        ) : (
          <NoContacts status={status} onRetry={retryLoad} />
        )}
      </ScreenLayout>
    );
  }

  const footer = (
    <ScreenFooter>
      <Text variant="rowTitle" aria-live="polite" style={styles.count}>
        {selected.length} selected
      </Text>
      <Button
        label="Next"
        disabled={selected.length === 0}
        onPress={handleNextPress}
        style={styles.next}
      />
    </ScreenFooter>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <ContactList
        candidates={candidates}
        query={query}
        selectedKeys={selectedKeys}
        isLimited={status === 'limited'}
        onToggle={toggleCandidate}
        onClearQuery={() => setQuery('')}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  count: {flex: 1},
  next: {flex: 1},
});

export default ContactPickerScreen;
