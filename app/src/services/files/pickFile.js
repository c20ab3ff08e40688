import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * A file that the user picks, as `{ name, size, read }`, or nothing if they back out. Any type can be
 * picked, because Android's apps disagree on what a CSV file's is.
 */
export const pickFile = async () => {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.bytes() };
};
