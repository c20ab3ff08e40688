import { WebView } from 'react-native-webview';
import viewerStyles from './viewerStyles';

const LOCAL_FILES = ['file://*'];

/** iOS shows a PDF by itself. */
const PdfViewer = ({ file, label, onShown, onFailed }) => (
  <WebView
    aria-label={label}
    source={{ uri: file.uri }}
    originWhitelist={LOCAL_FILES}
    onLoad={onShown}
    onError={onFailed}
    onContentProcessDidTerminate={onFailed}
    style={viewerStyles.page}
  />
);

export default PdfViewer;
