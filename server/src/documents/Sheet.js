import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';
import { PAGE } from './look.js';
import { wrapText } from './wrapText.js';

const codePointOf = (character) =>
  `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

const heightOf = (lines) => lines.reduce((height, { style }) => height + style.leading, 0);

/** The height of columns that stand side by side. */
export const tallest = (columns) => Math.max(...columns.map(({ lines }) => heightOf(lines)));

/** pdfkit measures a line twice as it writes it, and the layout has done so before. */
class MeasuredDocument extends PDFDocument {
  #widthsByStyle = new Map();
  #widths;

  use(font, style) {
    if (!this.#widthsByStyle.has(style)) this.#widthsByStyle.set(style, new Map());
    this.#widths = this.#widthsByStyle.get(style);
    return this.font(font, style.size);
  }

  widthOfString(text) {
    if (!this.#widths.has(text)) this.#widths.set(text, super.widthOfString(text));
    return this.#widths.get(text);
  }
}

/** A PDF that is written from the top down. `y` is where the next thing goes. */
export class Sheet {
  #document;
  #typeface;
  #colour;
  y = PAGE.top;
  /** Draws what is repeated at the top of a further page, such as a table's headings. */
  onNewPage = null;

  constructor({ typeface, title, author, language, createdAt }) {
    this.#typeface = typeface;
    this.#document = new MeasuredDocument({
      size: [PAGE.width, PAGE.height],
      margin: 0,
      font: typeface.regular,
      bufferPages: true,
      lang: language,
      info: { Title: title, Author: author, CreationDate: new Date(createdAt) },
    });
  }

  #use(style) {
    return this.#document.use(this.#typeface[style.font], style);
  }

  #paint(colour) {
    if (colour !== this.#colour) this.#document.fillColor(colour);
    this.#colour = colour;
  }

  // Forms refuse what the font lacks. Should any get through, it is spelt out and not left as a box.
  #printable(text) {
    const { canPrint } = this.#typeface;
    if (canPrint(text)) return text;
    return text.replace(/./gsu, (letter) => (canPrint(letter) ? letter : codePointOf(letter)));
  }

  measure(text, style) {
    return this.#use(style).widthOfString(text);
  }

  /** Lays `[text, style]` paragraphs out in a box of `x`, `width` and `align`. Empty ones drop out. */
  column(box, ...paragraphs) {
    const lines = paragraphs.flatMap(([text, style]) =>
      text
        ? wrapText(this.#printable(text), box.width, (piece) => this.measure(piece, style)).map(
            (line) => ({ text: line, style }),
          )
        : [],
    );
    return { box, lines };
  }

  /** Writes one line at a fixed place. */
  write(text, style, { x, width, align }, top) {
    const left = align === 'right' ? x + width - this.measure(text, style) : x;
    const baseline = top + style.leading / 2 + style.size * 0.35;
    this.#paint(style.colour);
    this.#use(style).text(text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }

  fill({ x, width }, top, height, colour) {
    this.#paint(colour);
    this.#document.rect(x, top, width, height).fill();
  }

  /** Stands an image on the bottom left of a box, at `scale` points a pixel or smaller to fit. */
  image(png, { x, width }, top, height, scale) {
    const image = this.#document.openImage(png);
    const fitted = Math.min(scale, width / image.width, height / image.height);
    this.#document.image(image, x, top + height - image.height * fitted, { scale: fitted });
  }

  #turnPage() {
    this.#document.addPage();
    this.#colour = null;
    this.y = PAGE.top;
    this.onNewPage?.();
  }

  /** Moves to a new page unless so much height is left on this one. */
  keepTogether(height) {
    if (this.y + height > PAGE.bottom) this.#turnPage();
  }

  /** Writes columns side by side, and carries on over as many pages as the longest needs. */
  flow(columns) {
    let waiting = columns;
    for (;;) {
      const top = this.y;
      waiting = waiting.map((column) => this.#writeToPageEnd(column, top));
      if (waiting.every(({ lines }) => lines.length === 0)) return;
      this.#turnPage();
    }
  }

  #writeToPageEnd({ box, lines }, top) {
    let y = top;
    let written = 0;
    for (const { text, style } of lines) {
      if (y + style.leading > PAGE.bottom) break;
      if (text) this.write(text, style, box, y);
      y += style.leading;
      written += 1;
    }
    this.y = Math.max(this.y, y);
    return { box, lines: lines.slice(written) };
  }

  /** Calls `decorate(number, count)` on every page, now that the count is known, and gives the PDF. */
  async finish(decorate) {
    const { count } = this.#document.bufferedPageRange();
    for (let index = 0; index < count; index += 1) {
      this.#document.switchToPage(index);
      this.#colour = null;
      decorate(index + 1, count);
    }
    this.#document.end();
    return Buffer.from((await toBytes(this.#document)).buffer);
  }
}
