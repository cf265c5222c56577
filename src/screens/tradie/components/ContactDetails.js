import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {DividedCard, Icon, ListRow} from '~components/Common';
import {truncateText} from '~domain/text';
import {formatWebsite} from '~domain/website';
import useHandOff from '~hooks/useHandOff';

const COLLAPSED_NOTES_LENGTH = 240;
const COPY_ACTIONS = [{name: 'copy', label: 'Copy'}];

/** A long press copies `text`, and so does a tap if the row has no other action. */
const CopyableRow = ({icon, text, onPress, ...props}) => {
  const {copyText} = useHandOff();
  const handleCopy = () => copyText(text);
  return (
    <ListRow
      leading={<Icon name={icon} style={styles.icon} />}
      title={text}
      titleVariant="body"
      onPress={onPress ?? handleCopy}
      onLongPress={handleCopy}
      accessibilityActions={COPY_ACTIONS}
      onAccessibilityAction={handleCopy}
      {...props}
    />
  );
};

const NotesRow = ({notes}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsibleProps = notes.length > COLLAPSED_NOTES_LENGTH && {
    title: isExpanded
      ? notes
      : `${truncateText(notes, COLLAPSED_NOTES_LENGTH)}…`,
    subtitle: isExpanded ? 'Show less' : 'Show more',
    'aria-expanded': isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <CopyableRow icon="note-text-outline" text={notes} {...collapsibleProps} />
  );
};

const ContactDetails = ({tradie: {phones, email, website, address, notes}}) => {
  const {callNumber, sendEmail, openWebsite} = useHandOff();
  return (
    <DividedCard>
      {phones.map(({label, number}, index) => (
        <CopyableRow
          key={index}
          icon="phone-outline"
          text={number}
          value={label}
          onPress={() => callNumber(number)}
        />
      ))}
      {email && (
        <CopyableRow
          icon="email-outline"
          text={email}
          onPress={() => sendEmail(email)}
        />
      )}
      {website && (
        <CopyableRow
          icon="web"
          text={website}
          title={formatWebsite(website)}
          onPress={() => openWebsite(website)}
        />
      )}
      {address && <CopyableRow icon="map-marker-outline" text={address} />}
      {notes !== '' && <NotesRow notes={notes} />}
    </DividedCard>
  );
};

const styles = StyleSheet.create({
  icon: {alignSelf: 'flex-start'},
});

export default ContactDetails;
