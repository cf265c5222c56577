import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Banner, Button, Chip, Footnote, TextField} from '~components/Common';
import ScreenHeader from '~components/ScreenHeader';
import ScreenLayout from '~containers/ScreenLayout';
import ScrollContent from '~containers/ScrollContent';
import {useToast} from '~context/ToastContext';
import {normalizeWebsiteUrl} from '~domain/website';
import useAnnouncement from '~hooks/useAnnouncement';
import useSingleFlight from '~hooks/useSingleFlight';
import useWebsiteImport from '~hooks/useWebsiteImport';
import {ROUTES} from '~routes/routeNames';
import {CONTROL_HEIGHT, SPACING} from '~theme/metrics';

const FAILURES_BY_STATUS = {
  invalid: {
    icon: 'link-off',
    title: 'Check the address',
    message: 'It should look like example.com.',
  },
  offline: {
    icon: 'wifi-off',
    title: 'No internet connection',
    message: 'Connect and try again, or type the details in yourself.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "Couldn't load that page",
    message: 'The address may be mistyped, or the site may be down.',
  },
};

const WebsiteImportScreen = ({navigation}) => {
  const {showToast} = useToast();
  const {fetchDraft, readClipboard} = useWebsiteImport();
  const form = useForm({defaultValues: {address: ''}});
  const [failure, setFailure] = useState(null);
  useAnnouncement(failure?.title);

  const [handleFetch, isFetching] = useSingleFlight(async () => {
    Keyboard.dismiss();
    setFailure(null);
    const {status, url, draft} = await fetchDraft(form.getValues('address'));
    if (status === 'loaded') {
      navigation.replace(ROUTES.tradieForm, {draft, sourceUrl: url});
    } else {
      setFailure(FAILURES_BY_STATUS[status]);
    }
  });

  const handlePaste = async () => {
    const text = (await readClipboard()).trim();
    if (text === '') {
      showToast({
        message: 'Nothing to paste. Copy a link first.',
        isError: true,
      });
    } else {
      form.setValue('address', text);
    }
  };

  const handleEnterManually = () => {
    const website = normalizeWebsiteUrl(form.getValues('address'));
    navigation.replace(ROUTES.tradieForm, {draft: {website}});
  };

  const idleLabel = failure ? 'Try again' : 'Fetch details';

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="From website"
          subtitle="Paste a link to fill in the details"
        />
      }>
      <ScrollContent>
        <View style={styles.addressRow}>
          <TextField
            form={form}
            name="address"
            label="Website address"
            icon="web"
            placeholder="example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={handleFetch}
            style={styles.address}
          />
          <Chip
            icon="content-paste"
            label="Paste"
            disabled={isFetching}
            onPress={handlePaste}
            style={styles.paste}
          />
        </View>
        {failure && <Banner variant="error" {...failure} />}
        <Button
          label={isFetching ? 'Reading the page…' : idleLabel}
          isBusy={isFetching}
          onPress={handleFetch}
        />
        {failure && (
          <Button
            label="Enter manually"
            variant="secondary"
            onPress={handleEnterManually}
          />
        )}
        <Footnote icon="lock-outline">
          Your phone loads this one page directly. Nothing you have saved is
          sent.
        </Footnote>
      </ScrollContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  addressRow: {alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.sm},
  address: {flex: 1},
  paste: {minHeight: CONTROL_HEIGHT},
});

export default WebsiteImportScreen;
