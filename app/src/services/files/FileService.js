import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

// A file is `{ name, mimeType, content }`, whose content is text or bytes.

const savedFolder = (userId) => new Directory(Paths.document, 'saved', userId);

const writeInto = (folder, { name, content }) => {
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, name);
  file.write(content);
  return file;
};

// The system empties the cache when it needs the room.
const cacheFolder = () => new Directory(Paths.cache, 'documents');

const writeToCache = (file) => writeInto(cacheFolder(), file);

export const clearViewedFiles = () => {
  const folder = cacheFolder();
  if (folder.exists) folder.delete();
};

/** The file with what the viewer needs to show it. */
export const prepareForViewing = (file) => {
  const onDisk = writeToCache(file);
  return { ...file, uri: onDisk.uri, readBase64: () => onDisk.base64() };
};

/** Opens the share sheet. Where there is none, saves the file in the app and gives `'saved'`. */
export const shareFile = async (file, userId) => {
  if (await isAvailableAsync()) {
    try {
      await shareAsync(writeToCache(file).uri, { mimeType: file.mimeType, dialogTitle: file.name });
      return 'shared';
    } catch (error) {
      // On Android, a second tap finds the first one's sheet open.
      if (error.code === 'ERR_SHARING_IN_PROGRESS') return 'shared';
      // A managed phone can have a share sheet and refuse to open it. Saving serves there too.
    }
  }
  writeInto(savedFolder(userId), file);
  return 'saved';
};

/** What was saved in the app for this user, newest first. `read()` gives the file. */
export const listSavedFiles = (userId) => {
  const folder = savedFolder(userId);
  if (!folder.exists) return [];
  return folder
    .list()
    .map((saved) => ({
      name: saved.name,
      savedAt: saved.lastModified,
      read: async () => ({ name: saved.name, mimeType: saved.type, content: await saved.bytes() }),
    }))
    .sort((one, other) => other.savedAt - one.savedAt);
};
