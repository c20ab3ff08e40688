/* global document, window, ResizeObserver */
// Runs inside the viewer's page, after pdf.js. It says `ready`, is sent the PDF, and answers
// `shown` or `failed`.

// Twice the screen's pixels are sharp enough to pinch into. The cap lets a long record fit in memory.
const pixelsFor = (sheet) =>
  Math.min(2000, Math.max(600, sheet.clientWidth * window.devicePixelRatio * 2));

// An old WebView cannot run pdf.js. The page must then still answer, with `failed`.
const { getDocument, TextLayer } = globalThis.pdfjsLib ?? {};

const tellApp = (message) =>
  window.ReactNativeWebView
    ? window.ReactNativeWebView.postMessage(message)
    : window.parent.postMessage(message, '*');

const append = (parent, tag, properties) =>
  parent.appendChild(Object.assign(document.createElement(tag), properties));

const showPage = async (page) => {
  const viewport = page.getViewport({ scale: 1 });
  const sheet = append(document.body, 'div', { className: 'page' });
  sheet.style.aspectRatio = viewport.width / viewport.height;
  new ResizeObserver(() =>
    sheet.style.setProperty('--total-scale-factor', sheet.clientWidth / viewport.width),
  ).observe(sheet);

  const sharp = page.getViewport({ scale: pixelsFor(sheet) / viewport.width });
  const canvas = append(sheet, 'canvas', { width: sharp.width, height: sharp.height });
  await page.render({ canvas, viewport: sharp }).promise;

  const container = append(sheet, 'div', { className: 'text' });
  const textContentSource = await page.getTextContent();
  await new TextLayer({ container, textContentSource, viewport }).render();
};

const showPdf = async (content) => {
  // A WebView carries only text, so the phone sends base64.
  const data = typeof content === 'string' ? atob(content) : content;
  const pdf = await getDocument({ data, isEvalSupported: false, useWasm: false }).promise;
  for (let number = 1; number <= pdf.numPages; number += 1) {
    await showPage(await pdf.getPage(number));
    if (number === 1) tellApp('shown');
  }
};

// Android dispatches the message on `document` and it does not bubble, so it is caught on the way.
window.addEventListener('message', ({ data }) => showPdf(data).catch(() => tellApp('failed')), {
  capture: true,
  once: true,
});
tellApp('ready');
