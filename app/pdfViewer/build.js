const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT = path.join(__dirname, '../assets/generated/pdfViewer.html');

// With the worker's code already in the page, pdf.js runs it there and fetches nothing.
const SCRIPTS = [
  require.resolve('pdfjs-dist/legacy/build/pdf.worker.min.mjs'),
  require.resolve('pdfjs-dist/legacy/build/pdf.min.mjs'),
  require.resolve('./page.mjs'),
];

const read = (file) => readFileSync(file, 'utf8');

/** Writes the PDF viewer as one HTML file, for Metro to bundle as an asset. Gives its path. */
const buildPdfViewer = () => {
  const scripts = SCRIPTS.map((file) => `<script type="module">${read(file)}</script>`).join('\n');
  const html = read(path.join(__dirname, 'page.html')).replace('<!-- scripts -->', () => scripts);
  if (!existsSync(OUTPUT) || read(OUTPUT) !== html) {
    mkdirSync(path.dirname(OUTPUT), { recursive: true });
    writeFileSync(OUTPUT, html);
  }
  return OUTPUT;
};

module.exports = { buildPdfViewer };
