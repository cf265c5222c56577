import {useState} from 'react';
import {waitForPaint} from '~utils/scheduling';

/** `runBusyTask(label, task)` sets `busyLabel` for as long as `task` runs. */
const useBusyTask = () => {
  const [busyLabel, setBusyLabel] = useState(null);

  const runBusyTask = async (label, task) => {
    setBusyLabel(label);
    try {
      await waitForPaint();
      return await task();
    } finally {
      setBusyLabel(null);
    }
  };

  return {busyLabel, runBusyTask};
};

export default useBusyTask;
