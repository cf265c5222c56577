import {useCallback, useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {OverlayContext} from '~context/OverlayContext';

const isSameOverlay = (left, right) =>
  left.Component === right.Component &&
  left.props?.title === right.props?.title;

/** Returns `[show, cancelAll, element]` for overlays that appear one at a time. */
const useOverlayQueue = () => {
  const [queue, setQueue] = useState([]);
  const [current] = queue;

  const show = useCallback(
    (Component, props) =>
      new Promise(resolve => {
        Keyboard.dismiss();
        const overlay = {Component, props, resolve};
        setQueue(overlays => {
          // A double tap requests an overlay twice; the second request is cancelled.
          const isRepeat = overlays.some(
            other => !other.isClosed && isSameOverlay(other, overlay),
          );
          return [...overlays, {...overlay, isClosed: isRepeat}];
        });
      }),
    [],
  );

  // The appended entry resolves the promise once those before it have unmounted.
  const cancelAll = useCallback(
    () =>
      new Promise(resolve =>
        setQueue(overlays =>
          [...overlays, {resolve}].map(overlay => ({
            ...overlay,
            isClosed: true,
          })),
        ),
      ),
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
    return [show, cancelAll, null];
  }

  const handleClose = result =>
    setQueue(overlays =>
      overlays.map(overlay =>
        overlay === current ? {...overlay, isClosed: true, result} : overlay,
      ),
    );

  return [
    show,
    cancelAll,
    <current.Component {...current.props} onClose={handleClose} />,
  ];
};

/** Sheets and dialogs have separate queues, so a dialog can open over a sheet. */
const OverlayProvider = ({children}) => {
  const [showSheet, cancelSheets, sheet] = useOverlayQueue();
  const [showDialog, cancelDialogs, dialog] = useOverlayQueue();
  const controls = useMemo(
    () => ({
      showSheet,
      showDialog,
      cancelOverlays: () => Promise.all([cancelDialogs(), cancelSheets()]),
    }),
    [showSheet, showDialog, cancelSheets, cancelDialogs],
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
