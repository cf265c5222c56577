import {useCallback, useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {OverlayContext} from '~context/OverlayContext';

/** Returns `[show, element]` for overlays that appear one at a time. */
const useOverlayQueue = () => {
  const [queue, setQueue] = useState([]);
  const [current] = queue;

  const show = useCallback(
    (Component, props) =>
      new Promise(resolve => {
        Keyboard.dismiss();
        setQueue(overlays => [...overlays, {Component, props, resolve}]);
      }),
    [],
  );

  // iOS can freeze if the app navigates or presents while a Modal is closing,
  // so the caller and the next overlay continue one frame after the unmount.
  useEffect(() => {
    if (!current?.isClosed) {
      return undefined;
    }
    const frame = requestAnimationFrame(() => {
      setQueue(overlays => overlays.slice(1));
      current.resolve(current.result);
    });
    return () => cancelAnimationFrame(frame);
  }, [current]);

  if (!current || current.isClosed) {
    return [show, null];
  }

  const handleClose = result =>
    setQueue(overlays =>
      overlays.map(overlay =>
        overlay === current ? {...overlay, isClosed: true, result} : overlay,
      ),
    );

  return [show, <current.Component {...current.props} onClose={handleClose} />];
};

/** Sheets and dialogs have separate queues, so a dialog can open over a sheet. */
const OverlayProvider = ({children}) => {
  const [showSheet, sheet] = useOverlayQueue();
  const [showDialog, dialog] = useOverlayQueue();
  const controls = useMemo(
    () => ({showSheet, showDialog}),
    [showSheet, showDialog],
  );

  return (
    <OverlayContext value={controls}>
      {children}
      {sheet}
      {dialog}
    </OverlayContext>
  );
};

export default OverlayProvider;
