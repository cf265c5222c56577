import {StyleSheet} from 'react-native';
import {Button} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import ScreenFooter from './ScreenFooter';
import ScreenLayout from './ScreenLayout';
import ScrollContent from './ScrollContent';

/** `editor` is the result of useRecordForm. */
const FormLayout = ({editor, title, subtitle, saveLabel, children}) => (
  <ScreenLayout
    header={<ScreenHeader isForm title={title} subtitle={subtitle} />}
    footer={
      <ScreenFooter>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={editor.discard}
          style={styles.cancel}
        />
        <Button
          label={saveLabel}
          isBusy={editor.isSaving}
          onPress={editor.submit}
          style={styles.save}
        />
      </ScreenFooter>
    }>
    <ScrollContent>{children}</ScrollContent>
  </ScreenLayout>
);

const styles = StyleSheet.create({
  cancel: {flexGrow: 1},
  save: {flexGrow: 3, flexShrink: 1},
});

export default FormLayout;
