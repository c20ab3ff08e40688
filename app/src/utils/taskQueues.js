/** Gives `run(task)`, which starts each task once the one before it has settled. */
export const oneAtATime = () => {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};

/** Like `oneAtATime`, but all the calls made while a task runs share a single next run. */
export const sharingNextRun = () => {
  const run = oneAtATime();
  let next = null;
  return (task) => {
    next ??= run(() => {
      next = null;
      return task();
    });
    return next;
  };
};

/** Waits for a task, but no longer than this. The task itself goes on. */
export const atMost = (milliseconds, task) => {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, milliseconds)));
  return Promise.race([task, timeUp]).finally(() => clearTimeout(timer));
};
