/** For `catch`: has a form show the refusal with this code beside the field that caused it. */
export const blameField = (code, field) => (error) => {
  throw error.code === code ? { code, fields: { [field]: error } } : error;
};
