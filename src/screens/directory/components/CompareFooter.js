import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button} from '~components/Common';
import ScreenFooter from '~containers/ScreenFooter';
import {ROUTES} from '~routes/routeNames';

const CompareFooter = ({selection: {selectedIds, canCompare, cancel}}) => {
  const navigation = useNavigation();
  return (
    <ScreenFooter>
      <Button
        label="Cancel"
        variant="secondary"
        onPress={cancel}
        style={styles.cancel}
      />
      <Button
        label={
          canCompare ? `Compare ${selectedIds.length} tradies` : 'Choose 2 or 3'
        }
        disabled={!canCompare}
        onPress={() =>
          navigation.navigate(ROUTES.compare, {tradieIds: selectedIds})
        }
        style={styles.compare}
      />
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  cancel: {flexGrow: 1},
  compare: {flexBasis: '55%', flexGrow: 1, flexShrink: 1},
});

export default CompareFooter;
