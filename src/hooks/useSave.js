import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';

/**
 * Returns `save(write)`, which awaits `write()` and resolves to whether it
 * succeeded. A failure is reported through `showError`, by default as a toast.
 */
const useSave = showError => {
  const {logError} = useServices();
  const {showToast} = useToast();
  const reportFailure =
    showError ?? (message => showToast({message, isError: true}));

  return async write => {
    try {
      await write();
      return true;
    } catch (error) {
      logError(error);
      reportFailure("Couldn't save");
      return false;
    }
  };
};

export default useSave;
