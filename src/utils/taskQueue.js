/** Runs async tasks one at a time, in order. A rejection reaches only its own caller. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return {
    enqueue: task => {
      const runTask = () => task();
      lastTask = lastTask.then(runTask, runTask);
      return lastTask;
    },
  };
};
