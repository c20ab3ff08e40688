import {
  AlphaType,
  Canvas,
  ColorType,
  PaintStyle,
  Path,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { findSignatureInk } from '../../../../../domain/ink.js';
import { SIGNATURE_SIZE } from '../../../../../domain/signature.js';
import { exportedStrokes, placeOnPad, strokePath, toPad, toSheet } from '../../../helpers/ink';
import theme from '../../../themes/theme';

const PEN_WIDTH = 3;
const EXPORTED_PEN_WIDTH = 5;
// Skia refuses an empty path, and a lone move draws nothing.
const NO_PATH = 'M0 0';
const PEN = {
  color: theme.colors.primaryDark,
  style: 'stroke',
  strokeWidth: PEN_WIDTH,
  strokeCap: 'round',
  strokeJoin: 'round',
};

const RGBA = { ...SIGNATURE_SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** Gives null for ink that is only taps. */
const toPngBase64 = (ink) => {
  const pen = Skia.Paint();
  pen.setAntiAlias(true);
  pen.setColor(Skia.Color(PEN.color));
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeWidth(EXPORTED_PEN_WIDTH);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);

  const surface = Skia.Surface.Make(SIGNATURE_SIZE.width, SIGNATURE_SIZE.height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.drawPath(Skia.Path.MakeFromSVGString(exportedStrokes(ink).map(strokePath).join('')), pen);
  const image = surface.makeImageSnapshot();
  const png = findSignatureInk(image.readPixels(0, 0, RGBA), RGBA) && image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return png;
};

/**
 * Draws `ink` (see helpers/ink.js) and reports it after each stroke. The stroke under the finger
 * goes to Skia through a shared value, so React renders once a stroke and not once a point.
 */
const InkCanvas = ({ ink, onChange, label, ref }) => {
  const [size, setSize] = useState(null);
  // The stroke under the finger. It grows in place, since nothing is rendered from it.
  const [points] = useState([]);
  const livePath = useSharedValue(NO_PATH);

  useImperativeHandle(ref, () => ({
    toPngBase64: () => {
      const png = ink && toPngBase64(ink);
      if (ink && !png) onChange(() => ({ ...ink, isOnlyTaps: true }));
      return png;
    },
  }));

  const drawnPath = useMemo(() => {
    if (!ink || !size) return NO_PATH;
    const place = placeOnPad(ink, size);
    return ink.strokes.map((one) => strokePath(one.map((point) => toPad(point, place)))).join('');
  }, [ink, size]);

  const extend = ({ x, y }) => {
    const within = (value, limit) => Math.min(Math.max(value, 0), limit);
    points.push({ x: within(x, size.width), y: within(y, size.height) });
    livePath.set(strokePath(points));
  };

  const lift = () => {
    const stroke = points.splice(0);
    if (stroke.length === 0) return;
    onChange((current) => {
      const { sheet, strokes } = current ?? { sheet: size, strokes: [] };
      const place = placeOnPad({ sheet, strokes }, size);
      return { sheet, strokes: [...strokes, stroke.map((point) => toSheet(point, place))] };
    });
  };

  const pen = Gesture.Pan()
    .withTestId('signature-pen')
    .runOnJS(true)
    .enabled(size !== null)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(extend)
    .onUpdate(extend)
    .onFinalize(lift);

  // The lifted stroke stays on show until the drawn ones include it, so it does not blink.
  useEffect(() => {
    if (points.length === 0) livePath.set(NO_PATH);
  }, [drawnPath, livePath, points]);

  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => {
          // A browser reports a hidden screen as having no size.
          if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
        }}
      >
        <Canvas style={styles.canvas}>
          <Path {...PEN} path={drawnPath} />
          <Path {...PEN} path={livePath} />
        </Canvas>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});

export default InkCanvas;
