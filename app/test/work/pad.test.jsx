import { render } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import InkCanvas from '../../src/components/organisms/SignaturePad/InkCanvas';
import { drawOnPad } from '../support/signing';

const line = (length) => Array.from({ length }, (_, step) => ({ x: step / 2, y: 100 }));

test('a stroke of 100 points takes no more renders than one of 5', async () => {
  const onRender = jest.fn();
  const Pad = () => {
    const [ink, setInk] = useState(null);
    return (
      <Profiler id="pad" onRender={() => onRender(ink)}>
        <InkCanvas label="Signature pad" ink={ink} onChange={setInk} />
      </Profiler>
    );
  };
  render(<Pad />);
  const rendersFor = async (points) => {
    onRender.mockClear();
    await drawOnPad(points);
    return onRender.mock.calls.length;
  };

  const few = await rendersFor(line(5));
  expect(await rendersFor(line(100))).toBeLessThanOrEqual(few);
  expect(onRender.mock.lastCall[0].strokes[1].length).toBeGreaterThanOrEqual(99);
});
