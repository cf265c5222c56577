import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  CardSegment,
  List,
  StateMessage,
} from '~components/Common';
import {searchImportCandidates} from '~domain/contacts/importCandidates';
import useHandOff from '~hooks/useHandOff';
import {SPACING} from '~theme/metrics';
import ContactRow from './ContactRow';

const ContactList = ({
  candidates,
  query,
  selectedKeys,
  isLimited,
  onToggle,
  onClearQuery,
}) => {
  const {openSettings} = useHandOff();
  const matches = useMemo(
    () => searchImportCandidates(candidates, query),
    [candidates, query],
  );

  const renderCandidate = ({item: candidate, index}) => (
    <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
      <ContactRow
        candidate={candidate}
        isChecked={selectedKeys.includes(candidate.key)}
        onToggle={onToggle}
      />
    </CardSegment>
  );

  const limitedAccessBanner = (
    <View style={styles.banner}>
      <Banner
        icon="account-lock-outline"
        message="You've shared only some contacts with Pegboard."
        action={{label: 'Open Settings', onPress: openSettings}}
      />
    </View>
  );

  return (
    <List
      data={matches}
      renderItem={renderCandidate}
      keyExtractor={candidate => candidate.key}
      scrollResetKey={query}
      ListHeaderComponent={isLimited ? limitedAccessBanner : null}
      ListEmptyComponent={
        <StateMessage
          icon="account-search-outline"
          title="No matches"
          message="Try a name, company or number.">
          <Button
            label="Show all contacts"
            variant="secondary"
            onPress={onClearQuery}
          />
        </StateMessage>
      }
    />
  );
};

const styles = StyleSheet.create({
  banner: {paddingBottom: SPACING.md},
});

export default ContactList;
