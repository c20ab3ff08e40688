import axios from 'axios';
import { Problem } from './Problem';

const TIMEOUT_MS = 10_000;

/** For files, reports and a first sync. */
export const LONG_TIMEOUT_MS = 60_000;

const client = axios.create({ validateStatus: null });

const parseJson = (body) => {
  try {
    return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
};

/** A Wi-Fi portal or a proxy answers in HTML, with any status. That is no answer of our server. */
const readAnswer = ({ status, headers, data }, wantsFile) => {
  const isSuccess = status >= 200 && status < 300;
  if (isSuccess && wantsFile && !headers['content-type']?.includes('html')) {
    return new Uint8Array(data);
  }
  const body = parseJson(data);
  if (isSuccess && body && typeof body === 'object') return body;
  if (!isSuccess && typeof body?.code === 'string') {
    throw new Problem(body.code, { ...body, status });
  }
  // A proxy in front of the server may have a size limit of its own, which no retry would pass.
  if (status === 413) throw new Problem('too_large_for_proxy', { status });
  throw new Problem('unreachable');
};

/**
 * Sends a request that a service describes, and gives the JSON answer or a file's bytes.
 * @throws {Problem} the server's refusal, or `unreachable` when its answer did not arrive.
 */
export const sendHttp = async ({ wantsFile, headers, ...request }, { server, token }) => {
  const response = await client
    .request({
      timeout: wantsFile ? LONG_TIMEOUT_MS : TIMEOUT_MS,
      ...request,
      baseURL: server,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      responseType: wantsFile ? 'arraybuffer' : 'text',
    })
    .catch((cause) => {
      throw new Problem('unreachable', { cause });
    });
  return readAnswer(response, wantsFile);
};
