import {Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

// iOS cannot present a Modal over a sheet, which is itself a Modal.
const DialogWindow = ({onRequestClose, children}) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );

export default DialogWindow;
