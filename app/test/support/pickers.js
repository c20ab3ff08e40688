import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap } from './user';

/** Turns the platform's own picker to a moment on the phone's clock, and gives where it opened. */
const pickMoment = async (label, moment) => {
  await tap(new RegExp(`^${label}:`));
  if (Platform.OS === 'android') {
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, moment));
    return value;
  }
  const picker = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'));
  const { value } = picker.props;
  fireEvent(picker, 'valueChange', {}, moment);
  await tap('Done');
  return value;
};

export const pickDate = (label, date) => pickMoment(label, new Date(`${date}T00:00`));

export const pickTime = (label, time) => pickMoment(label, new Date(`2001-01-10T${time}`));

export const select = async (label, option) => {
  const field = await screen.findByLabelText(new RegExp(`^${label}:`));
  // iOS shows its wheel in a modal, beside the field.
  if (Platform.OS === 'ios') fireEvent.press(field);
  await waitFor(() => {
    const picker = within(Platform.OS === 'ios' ? screen.root : field).UNSAFE_getByType(Picker);
    const items = picker.props.children;
    const index = items.findIndex(({ props }) => props.label === option);
    fireEvent(picker, 'valueChange', items[index].props.value, index);
  });
  if (Platform.OS === 'ios') fireEvent.press(screen.getByTestId('done_button'));
};
