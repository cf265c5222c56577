import {createContext, useContext} from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `{showToast, dismissToast, setFooterHeight}`. `showToast` takes
 * `{message, isError, actions}`, where an action is `{label, onPress}`.
 */
export const useToast = () => useContext(ToastContext);
