/** An action's `data`, or else its `error` thrown, as a form wants it. */
export const unwrap = async (action) => {
  const { data, error } = await action;
  if (error) throw error;
  return data;
};
