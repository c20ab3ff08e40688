import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

const READER = pathToFileURL(require.resolve('../../../server/test/support/pdf.js'));

// pdf.js is an ES module that Jest cannot load, so it runs in a process of its own.
const PRINT_TEXT = `
  import { buffer } from 'node:stream/consumers';
  import { pdfText } from '${READER}';
  console.log(await pdfText(await buffer(process.stdin)));
`;

/** The text of the PDF that the viewer was given under this name. */
export const shownPdfText = async (name) => {
  const file = new File(Paths.cache, 'documents', name);
  await waitFor(() => expect(file.exists).toBe(true));
  const options = { input: Buffer.from(await file.bytes()), encoding: 'utf8' };
  return execFileSync(process.execPath, ['--input-type=module', '-e', PRINT_TEXT], options);
};
