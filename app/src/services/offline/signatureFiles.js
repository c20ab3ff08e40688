import { Directory, File, Paths } from 'expo-file-system';
import { Problem } from '../../utils/Problem';

// In the documents folder, which the system never clears, and outside AsyncStorage's size limits.
const folder = () => new Directory(Paths.document, 'signatures');

const fileOf = (id) => new File(folder(), `${id}.png`);

/** The PNGs of signatures that have not finished their order yet, by outbox entry. */
const signatureFiles = {
  save: async (id, pngBase64) => {
    try {
      folder().create({ idempotent: true });
      fileOf(id).write(pngBase64, { encoding: 'base64' });
    } catch (cause) {
      throw new Problem('device_storage_full', { cause });
    }
  },

  /** The PNG's bytes, or null. */
  read: async (id) => {
    const file = fileOf(id);
    return file.exists ? file.bytes() : null;
  },

  remove: async (id) => {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};

export default signatureFiles;
