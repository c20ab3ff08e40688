import { getDocumentAsync } from 'expo-document-picker';

/** A file that the user picks, as `{ name, size, read }`, or nothing if they back out. */
export const pickFile = async () => {
  const { assets } = await getDocumentAsync({ type: ['.csv', '.tsv', '.txt'], base64: false });
  if (!assets?.length) return undefined;
  const [{ name, size, file }] = assets;
  return { name, size, read: async () => new Uint8Array(await file.arrayBuffer()) };
};
