import InkCanvas from './InkCanvas';

/** On a phone Skia is part of the app. */
const loadInkCanvas = async () => ({ default: InkCanvas });

export default loadInkCanvas;
