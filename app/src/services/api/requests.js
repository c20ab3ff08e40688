// A service describes a request as plain data. The store sends it with the session's address and
// token, and uses the description as the key of the cached answer.

const isGiven = ([, value]) => value != null && value !== '';

export const get = (url, params = {}) => ({
  url,
  params: Object.fromEntries(Object.entries(params).filter(isGiven)),
});

export const download = (url, params) => ({ ...get(url, params), wantsFile: true });

const write =
  (method) =>
  (url, data = {}) => ({ method, url, data });

export const post = write('POST');

export const put = write('PUT');

export const patch = write('PATCH');

/** The four calls that every kind of record has. */
export const recordCalls = (path) => ({
  list: (params) => get(path, params),
  get: (id) => get(`${path}/${id}`),
  create: (body) => post(path, body),
  update: (id, body) => patch(`${path}/${id}`, body),
});
