import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

/** Presses a dialog's button, which often has the name of the one that opened it. */
export const confirmWith = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

export const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
