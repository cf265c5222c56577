import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  DividedCard,
  Footnote,
  IconTile,
  ListRow,
  StateMessage,
  TextButton,
} from '~components/Common';
import PegboardIllustration from '~components/PegboardIllustration';
import {ADD_TRADIE_OPTIONS} from '~config/addTradieOptions';
import ScrollContent from '~containers/ScrollContent';
import DirectoryNotices from './DirectoryNotices';

const EmptyDirectory = ({onRestore}) => {
  const navigation = useNavigation();
  return (
    <ScrollContent gap={0}>
      <DirectoryNotices />
      <StateMessage
        illustration={
          <PegboardIllustration
            tradeIds={['plumber', 'electrician', 'painter']}
          />
        }
        title="No tradies yet"
        message="Keep the good ones in one place, with what they did and what it cost.">
        {ADD_TRADIE_OPTIONS.map(({value, icon, title, subtitle}) => (
          <DividedCard key={value}>
            <ListRow
              leading={<IconTile icon={icon} />}
              title={title}
              titleVariant="rowTitle"
              subtitle={subtitle}
              hasChevron
              onPress={() => navigation.navigate(value)}
            />
          </DividedCard>
        ))}
      </StateMessage>
      <TextButton
        label="Restore from a backup"
        isUnderlined
        onPress={onRestore}
      />
      <Footnote icon="lock-outline" style={styles.privacy}>
        Everything stays on this phone
      </Footnote>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  privacy: {alignSelf: 'center'},
});

export default EmptyDirectory;
