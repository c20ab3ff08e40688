import { Asset } from 'expo-asset';
import { useEffect, useRef } from 'react';
import viewerPage from './viewerPage';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/**
 * Phone browsers show no PDF in a frame, so this opens the page that Android uses. The sandbox keeps
 * it away from the sign-in.
 */
const PdfViewer = ({ file, label, onShown, onFailed }) => {
  const frame = useRef(null);

  useEffect(() => {
    const answer = ({ source, data }) => {
      if (source !== frame.current.contentWindow) return;
      const sendPdf = () => source.postMessage(file.content, '*');
      ({ ready: sendPdf, shown: onShown, failed: onFailed })[data]();
    };
    window.addEventListener('message', answer);
    return () => window.removeEventListener('message', answer);
  }, [file, onShown, onFailed]);

  return (
    <iframe
      ref={frame}
      title={label}
      src={Asset.fromModule(viewerPage).uri}
      sandbox="allow-scripts"
      style={FRAME_STYLE}
    />
  );
};

export default PdfViewer;
