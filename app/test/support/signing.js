import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const PAD = { x: 0, y: 0, width: 360, height: 240 };

const SCRIBBLE = Array.from({ length: 40 }, (_, step) => ({
  x: 40 + step * 7,
  y: 110 + 50 * Math.sin(step / 2),
}));

/** Moves a finger over the signature pad, by default in a real signature. */
export const drawOnPad = async (points = SCRIBBLE) => {
  fireEvent(await screen.findByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: PAD },
  });
  // The detector takes up its new handlers a tick after the render.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await act(async () => fireGestureHandler(getByGestureTestId('signature-pen'), points));
};

/** From a started order's screen: Complete, sign, type the name, and Confirm. */
export const completeWithSignature = async (signerName = 'Sample Signer') => {
  fireEvent.press(await screen.findByRole('button', { name: 'Complete' }));
  await drawOnPad();
  fireEvent.changeText(screen.getByLabelText('Name of the signer'), signerName);
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
};
