import {useNavigation} from '@react-navigation/native';
import TradiePickerSheet from '~components/Tradie/TradiePickerSheet';
import {useOverlay} from '~context/OverlayContext';
import {useToast} from '~context/ToastContext';
import {ROUTES} from '~routes/routeNames';
import useActionMenu from './useActionMenu';
import useJobActions from './useJobActions';

/** Returns `openJobMenu(job)`. */
const useJobMenu = ({hasTradieLink = false} = {}) => {
  const navigation = useNavigation();
  const {showSheet} = useOverlay();
  const {showToast} = useToast();
  const showMenu = useActionMenu();
  const {saveJob, confirmDeleteJob, openRebookForm} = useJobActions();

  const moveJob = async job => {
    const tradie = await showSheet(TradiePickerSheet, {
      title: 'Who did this job?',
      selectedId: job.tradieId,
    });
    if (tradie && (await saveJob(job.id, {tradieId: tradie.id}))) {
      showToast({message: `Moved to ${tradie.name}`});
    }
  };

  return job =>
    showMenu(job.title, [
      {
        icon: 'pencil-outline',
        title: 'Edit job',
        onPress: () => navigation.navigate(ROUTES.jobForm, {jobId: job.id}),
      },
      hasTradieLink && {
        icon: 'account-outline',
        title: 'View tradie',
        onPress: () =>
          navigation.navigate(ROUTES.tradieDetail, {tradieId: job.tradieId}),
      },
      {
        icon: 'bell-plus-outline',
        title: 'Set a reminder to rebook',
        onPress: () => openRebookForm(job),
      },
      {
        icon: 'account-switch-outline',
        title: 'Move to another tradie',
        onPress: () => moveJob(job),
      },
      {
        icon: 'trash-can-outline',
        title: 'Delete job',
        isDestructive: true,
        onPress: () => confirmDeleteJob(job),
      },
    ]);
};

export default useJobMenu;
