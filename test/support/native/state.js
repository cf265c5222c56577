const resetCallbacks = [];

/**
 * Returns the mutable state of a native fake. Libraries keep a reference to
 * their native module, so `resetNativeFakes` resets the state in place.
 */
export const createNativeState = getInitialState => {
  const state = getInitialState();
  resetCallbacks.push(() => Object.assign(state, getInitialState()));
  return state;
};

export const resetNativeFakes = () => {
  resetCallbacks.forEach(resetState => resetState());
};

/** Returns an error in the shape of a native promise rejection. */
export const createNativeError = (code, message) =>
  Object.assign(new Error(message), {code});
