import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

let loading;

// Skia's own loader remembers a failure for good, so a tab that once lacked a signal could never
// sign. Skia reads the global as its modules load, which is why they come second.
const load = async () => {
  const { default: startCanvasKit } = await import('canvaskit-wasm/bin/full/canvaskit');
  globalThis.CanvasKit ??= await startCanvasKit({
    locateFile: () => Asset.fromModule(canvasKitWasm).uri,
  });
  return import('./InkCanvas');
};

/** Fetches Skia from our server, once. After a failure the next call tries again. */
const loadInkCanvas = () => {
  loading ??= load().catch((error) => {
    loading = undefined;
    throw error;
  });
  return loading;
};

export default loadInkCanvas;
