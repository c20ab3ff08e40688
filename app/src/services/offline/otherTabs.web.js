/** Calls `onWrite` when another tab changes the session or the outbox. Gives a way to stop. */
export const watchOtherTabs = (onWrite) => {
  const listener = ({ key }) => !key?.startsWith('cache|') && onWrite();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
