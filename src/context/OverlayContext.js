import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns `{showSheet, showDialog}`. Each takes `(Component, props)`, renders the
 * component with an added `onClose(result)`, and resolves to that result.
 */
export const useOverlay = () => useContext(OverlayContext);
