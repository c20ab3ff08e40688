import { createStorage } from '../../utils/deviceStorage';

const storage = createStorage();

const keyOf = (id) => `signature|${id}`;

/** A browser has no file system, so there a signature is one more stored row. */
const signatureFiles = {
  save: (id, pngBase64) => storage.write([[keyOf(id), pngBase64]]),

  read: async (id) => {
    const pngBase64 = await storage.read(keyOf(id));
    return pngBase64 && Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0));
  },

  remove: (id) => storage.remove([keyOf(id)]),
};

export default signatureFiles;
