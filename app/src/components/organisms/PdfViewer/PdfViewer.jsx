import { useAssets } from 'expo-asset';
import { useEffect, useRef } from 'react';
import { WebView } from 'react-native-webview';
import viewerPage from './viewerPage';
import viewerStyles from './viewerStyles';

const LOCAL_FILES = ['file://*'];

/** Android's WebView shows no PDF, so it opens our own page (see app/pdfViewer) and is sent one. */
const PdfViewer = ({ file, label, onShown, onFailed }) => {
  const webView = useRef(null);
  const [assets, assetError] = useAssets(viewerPage);

  useEffect(() => {
    if (assetError) onFailed();
  }, [assetError, onFailed]);

  const sendPdf = () =>
    file.readBase64().then((content) => webView.current?.postMessage(content), onFailed);
  const answers = { ready: sendPdf, shown: onShown, failed: onFailed };

  return (
    assets && (
      <WebView
        ref={webView}
        aria-label={label}
        source={{ uri: assets[0].localUri }}
        originWhitelist={LOCAL_FILES}
        allowFileAccess
        textZoom={100}
        onMessage={({ nativeEvent }) => answers[nativeEvent.data]()}
        onError={onFailed}
        onRenderProcessGone={onFailed}
        style={viewerStyles.page}
      />
    )
  );
};

export default PdfViewer;
