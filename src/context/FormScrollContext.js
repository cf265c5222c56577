import {createContext} from 'react';

/** The value is `scrollToView(view)`, which scrolls the enclosing form. */
export const FormScrollContext = createContext(null);
