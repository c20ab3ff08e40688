// Lengths are in points.

export const COLOURS = {
  navy: '#003F75',
  text: '#222222',
  muted: '#6A6A6A',
  hairline: '#D5DBE1',
  tint: '#EEF3F8',
  white: '#FFFFFF',
};

/** A4, with the edges of its text area. */
export const PAGE = { width: 595.28, height: 841.89, left: 50, right: 545, top: 50, bottom: 772 };

export const TEXT_WIDTH = PAGE.right - PAGE.left;
export const GUTTER = 15;

const style = (font, size, leading, colour) => ({ font, size, leading, colour });

export const STYLES = {
  company: style('bold', 16, 21, COLOURS.navy),
  title: style('regular', 16, 21, COLOURS.navy),
  reference: style('bold', 12, 17, COLOURS.text),
  total: style('bold', 12, 16, COLOURS.white),
  heading: style('bold', 7.5, 13, COLOURS.navy),
  body: style('regular', 9.5, 13, COLOURS.text),
  strong: style('bold', 9.5, 13, COLOURS.text),
  muted: style('regular', 8.5, 13, COLOURS.muted),
  footnote: style('regular', 7.5, 11, COLOURS.muted),
};
