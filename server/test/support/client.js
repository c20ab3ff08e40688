import { Agent, request } from 'node:http';

const agent = new Agent({ keepAlive: true, timeout: 4000 });

const encode = (body) => {
  if (body === undefined) return {};
  if (body instanceof Uint8Array) return { payload: body, type: 'image/png' };
  return { payload: JSON.stringify(body), type: 'application/json' };
};

const decode = (response, bytes) =>
  response.headers['content-type']?.includes('json') ? JSON.parse(bytes) : bytes;

/**
 * The API as one person. `call` gives `{ status, headers, body }` whatever the status. `get`, `post`,
 * `put` and `patch` give the body, and throw unless the call succeeded. Bytes are sent as a PNG.
 */
export const clientFor = (url, token) => {
  const call = (method, path, body, extraHeaders) =>
    new Promise((resolve, reject) => {
      const { payload, type } = encode(body);
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(type && { 'content-type': type }),
        ...extraHeaders,
      };
      const onResponse = (response) => {
        const chunks = [];
        response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
        response.on('end', () => {
          const { statusCode: status } = response;
          resolve({
            status,
            headers: response.headers,
            body: decode(response, Buffer.concat(chunks)),
          });
        });
      };
      request(url + path, { method, headers, agent }, onResponse)
        .on('error', reject)
        .end(payload);
    });

  const succeeding = (method) => async (path, body) => {
    const reply = await call(method, path, body);
    if (reply.status < 300) return reply.body;
    throw Object.assign(
      new Error(`${method} ${path}: ${reply.status} ${reply.body.message}`),
      reply,
    );
  };

  const [get, post, put, patch] = ['GET', 'POST', 'PUT', 'PATCH'].map(succeeding);
  return { url, token, call, get, post, put, patch };
};
