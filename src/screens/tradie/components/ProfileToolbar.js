import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {IconButton, Text} from '~components/Common';
import HeaderPanel from '~components/HeaderPanel';
import {useToast} from '~context/ToastContext';
import useActionMenu from '~hooks/useActionMenu';
import useTradieActions from '~hooks/useTradieActions';
import useTradieDeletion from '~hooks/useTradieDeletion';
import {ROUTES} from '~routes/routeNames';
import {SPACING} from '~theme/metrics';

/** The fixed top of the Detail screen. */
const ProfileToolbar = ({tradie, hasTitle}) => {
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const {showToast} = useToast();
  const {saveTradie} = useTradieActions();
  const confirmDeleteTradie = useTradieDeletion(tradie);
  const {id: tradieId, name, isFavourite} = tradie;

  const toggleFavourite = async () => {
    if (await saveTradie(tradieId, {isFavourite: !isFavourite})) {
      showToast({
        message: isFavourite
          ? 'Removed from favourites'
          : 'Pinned to the top of your directory',
      });
    }
  };

  const handleDeletePress = async () => {
    if (await confirmDeleteTradie()) {
      navigation.goBack();
      showToast({message: `${name} deleted`});
    }
  };

  const openMenu = () =>
    showMenu(name, [
      {
        icon: 'clipboard-plus-outline',
        title: 'Add a job',
        onPress: () => navigation.navigate(ROUTES.jobForm, {draft: {tradieId}}),
      },
      {
        icon: 'bell-plus-outline',
        title: 'Add a reminder',
        onPress: () =>
          navigation.navigate(ROUTES.reminderForm, {draft: {tradieId}}),
      },
      {
        icon: 'trash-can-outline',
        title: 'Delete tradie',
        isDestructive: true,
        onPress: handleDeletePress,
      },
    ]);

  return (
    <HeaderPanel style={styles.toolbar}>
      <IconButton
        variant="outlined"
        icon="arrow-left"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <Text
        aria-hidden
        variant="rowTitle"
        color="onHeader"
        numberOfLines={1}
        style={styles.title}>
        {hasTitle ? name : ''}
      </Text>
      <IconButton
        variant="outlined"
        role="switch"
        label="Favourite"
        aria-checked={isFavourite}
        icon={isFavourite ? 'heart' : 'heart-outline'}
        iconColor={isFavourite ? 'accent' : 'onHeader'}
        onPress={toggleFavourite}
      />
      <IconButton
        variant="outlined"
        icon="pencil-outline"
        label="Edit tradie"
        onPress={() => navigation.navigate(ROUTES.tradieForm, {tradieId})}
      />
      <IconButton
        variant="outlined"
        icon="dots-horizontal"
        label="More actions"
        onPress={openMenu}
      />
    </HeaderPanel>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: {flex: 1},
});

export default ProfileToolbar;
