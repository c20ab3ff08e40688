import { readFile } from 'node:fs/promises';
import { button } from './orderScreen.js';

/** Presses the button that opens the file picker, and picks a CSV file with this content. */
export const chooseFile = async (page, buttonName, content) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const file = { name: 'sample.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
};

/** Presses a button, and gives the `name` and `text` of the file that it downloads. */
export const downloadWith = async (page, buttonName) => {
  const started = page.waitForEvent('download');
  await button(page, buttonName).click();
  const download = await started;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
};
