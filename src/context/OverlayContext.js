import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns `{showSheet, showDialog, cancelOverlays}`. The first two take
 * `(Component, props)`, render the component with an added `onClose(result)`, and
 * resolve to that result. `cancelOverlays()` closes every overlay with no result
 * and resolves when it is safe to navigate.
 */
export const useOverlay = () => useContext(OverlayContext);
