import {View} from 'react-native';
import useAnnouncement from '~hooks/useAnnouncement';
import Footnote from './Footnote';

const FieldError = ({message}) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert">
      <Footnote icon="alert-circle-outline" color="error">
        {message}
      </Footnote>
    </View>
  );
};

export default FieldError;
