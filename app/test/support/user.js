import { fireEvent, screen } from '@testing-library/react-native';

export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

/** Types into the fields with these labels, as `{ label: text }`. */
export const fillIn = async (fields) => {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
};

export const openFromMenu = async (name) => {
  await tap('Open menu');
  await tap(name, 'link');
};
