const TERMINAL_INTERVAL_MS = 100;
const LOG_INTERVAL_MS = 2000;

/**
 * Runs `job(onProgress)` and shows how far it is, on stderr: in place on a terminal, and now and
 * then in a log. `onProgress` takes `done`, `total` and, in a later stage, its label.
 */
export const withProgress = async (label, job) => {
  const { stderr } = process;
  const interval = stderr.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS;
  const print = (line) => stderr.write(stderr.isTTY ? `\r${line}\x1b[K` : `${line}\n`);
  let shownAt = Date.now();
  let shownStage = label;
  print(`${label}…`);
  try {
    return await job((done, total, stage = label) => {
      if (stage === shownStage && Date.now() - shownAt < interval) return;
      shownAt = Date.now();
      shownStage = stage;
      print(`${stage}… ${Math.floor((100 * done) / total)}%`);
    });
  } finally {
    if (stderr.isTTY) print('');
  }
};
