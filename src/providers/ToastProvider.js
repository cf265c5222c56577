import {useEffect, useMemo, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from '~components/Overlay/Toast';
import {ToastContext} from '~context/ToastContext';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10000;

/** Shows one toast at a time; a new one replaces the current one. */
const ToastProvider = ({children}) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const controls = useMemo(
    () => ({
      showToast: props =>
        setToast(previous => ({props, key: (previous?.key ?? 0) + 1})),
      dismissToast: () => setToast(null),
      setFooterHeight,
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const duration = toast.props.actions?.length
      ? ACTION_DURATION_MS
      : MESSAGE_DURATION_MS;
    const timer = setTimeout(controls.dismissToast, duration);
    return () => clearTimeout(timer);
  }, [controls, toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Toast
          key={toast.key}
          {...toast.props}
          bottomOffset={Math.max(footerHeight, insets.bottom)}
          onDismiss={controls.dismissToast}
        />
      )}
    </ToastContext>
  );
};

export default ToastProvider;
