import { useState } from 'react';
import { showError } from '../helpers/toasts';
import useFileShare from './useFileShare';
import useRequest from './useRequest';

/** `download(request, name)` fetches a CSV file and hands it to the user. */
const useCsvDownload = () => {
  const send = useRequest();
  const share = useFileShare();
  const [downloading, setDownloading] = useState(false);

  const download = async (request, name) => {
    setDownloading(true);
    const { data: content, error } = await send(request);
    setDownloading(false);
    if (error) showError(error);
    else await share({ name, mimeType: 'text/csv', content });
  };

  return { download, downloading };
};

export default useCsvDownload;
