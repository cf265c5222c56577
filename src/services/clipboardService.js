import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';

const readText = async () => {
  const text = await Clipboard.getString();
  // Android returns the string "null" when the clipboard holds a non-text item.
  return Platform.OS === 'android' && text === 'null' ? '' : text;
};

export const createClipboardService = () => ({
  readText,
  writeText: text => Clipboard.setString(text),
});
