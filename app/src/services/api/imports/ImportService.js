import { download, post } from '../requests';

// The largest file that the server takes needs minutes, not seconds.
const IMPORT_TIMEOUT_MS = 600_000;

const ImportService = {
  /** `readAs` may settle what the file leaves open: `decimal_mark`, `date_order`, `encoding`. */
  upload: (kind, bytes, preview, readAs) => ({
    ...post(`/imports/${kind}`, bytes),
    params: { ...readAs, preview },
    headers: { 'Content-Type': 'text/csv' },
    timeout: IMPORT_TIMEOUT_MS,
  }),
  template: (kind) => download(`/imports/${kind}/template`),
};

export default ImportService;
