import MenuSheet from '~components/Overlay/MenuSheet';
import {useOverlay} from '~context/OverlayContext';

/**
 * Returns `showMenu(title, actions)`. An action is a MenuSheet option with an
 * `onPress`, which runs after the sheet has closed. Falsy entries are skipped.
 */
const useActionMenu = () => {
  const {showSheet} = useOverlay();
  return async (title, actions) => {
    const options = actions
      .filter(Boolean)
      .map(action => ({...action, value: action}));
    const chosenAction = await showSheet(MenuSheet, {title, options});
    await chosenAction?.onPress();
  };
};

export default useActionMenu;
