import {useRef, useState} from 'react';

/** Returns `[run, isRunning]`. `run` calls `task` unless an earlier call is pending. */
const useSingleFlight = task => {
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const run = async () => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [run, isRunning];
};

export default useSingleFlight;
