/**
 * Passes the ids of pressed notifications to subscribers. While there is none,
 * it keeps the latest id for the next one.
 */
export const createPressEmitter = () => {
  const listeners = new Set();
  let pendingId = null;

  const emitPress = id => {
    pendingId = listeners.size === 0 ? id : null;
    listeners.forEach(listener => listener(id));
  };

  const subscribeToPress = listener => {
    listeners.add(listener);
    if (pendingId !== null) {
      emitPress(pendingId);
    }
    return () => {
      listeners.delete(listener);
    };
  };

  return {emitPress, subscribeToPress};
};
