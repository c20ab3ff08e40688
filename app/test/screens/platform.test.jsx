// What only a phone would show, held at the point where the app hands over to the platform.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { hide as hideSplash } from 'expo-splash-screen';
import { AccessibilityInfo, Keyboard, Platform, TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import App from '../../App';
import Field from '../../src/components/atoms/Field';
import Underlay from '../../src/components/atoms/Underlay';
import Dialog from '../../src/components/molecules/Dialog';
import TimeInput from '../../src/components/molecules/TimeInput';
import LineDialog from '../../src/components/organisms/LineDialog';
import { FormatContext } from '../../src/context/formatContext';
import { createFormat } from '../../src/helpers/format';
import { listSavedFiles, shareFile } from '../../src/services/files/FileService';
import theme from '../../src/themes/theme';
import { tap } from '../support/user';

jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('../../src/navigation/AppNavigation', () => () => {
  throw new Error('Broken from the start');
});

const format = createFormat({ locale: 'en-US', currency: 'USD', timeZone: 'UTC' });

const inApp = (element) => (
  <FormatContext value={format}>
    <PaperProvider>{element}</PaperProvider>
  </FormatContext>
);

const show = (element) => render(inApp(element));

afterEach(() => jest.restoreAllMocks());

test('a failure before the first screen is not left behind the splash', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<App />);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(hideSplash).toHaveBeenCalled();
});

test('a dialog closes the keyboard that would cover it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  show(<Dialog title="Discard?" />);
  expect(dismiss).toHaveBeenCalled();
});

test('a screen reader finds the dialog, and not the screen beneath it', async () => {
  show(
    <Underlay>
      <Field label="Beneath" />
      <Dialog title="Discard?" />
    </Underlay>,
  );
  await screen.findByText('Discard?');
  expect(screen.queryByText('Beneath')).toBeNull();

  screen.rerender(
    inApp(
      <Underlay>
        <Field label="Beneath" />
      </Underlay>,
    ),
  );
  expect(screen.getByText('Beneath')).toBeOnTheScreen();
});

test('an error is read out', () => {
  render(<Field label="Name" error="Required" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Required');
});

test('a second tap on Share saves no copy', async () => {
  shareAsync.mockRejectedValue({ code: 'ERR_SHARING_IN_PROGRESS' });
  const file = { name: 'orders.csv', mimeType: 'text/csv', content: 'number' };
  expect(await shareFile(file, 'someone')).toBe('shared');
  expect(listSavedFiles('someone')).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('a dialog on a wide screen is as wide as its content', async () => {
    show(<Dialog title="Discard?" />);
    expect(await screen.findByTestId('modal-surface-outer-layer')).toHaveStyle({
      width: theme.widths.dialog,
    });
  });

  test('a quantity opens selected, so that typing replaces it', async () => {
    show(<LineDialog kind="parts" line={{ name: 'Flue seal', qty: '12', unit_price: '1.00' }} />);
    const field = await screen.findByLabelText('Quantity');
    const input = Object.assign(screen.UNSAFE_getByType(TextInput).instance, {
      setSelection: jest.fn(),
    });
    fireEvent(field, 'focus');
    expect(input.setSelection).toHaveBeenCalledWith(0, 2);
  });

  test('the time wheels count 24 hours in a 12-hour locale too', async () => {
    show(<TimeInput label="Start" value="15:00" />);
    await tap(/^Start:/);
    const { locale } = screen.UNSAFE_getByType('DateTimePicker').props;
    const clock = new Intl.DateTimeFormat(locale, { hour: 'numeric' });
    expect(clock.resolvedOptions().hourCycle).toBe('h23');
  });
}
