// A word with the spaces after it. No-break spaces stay inside their word.
const WORD = /[^ ]+ *| +/g;
const LETTER_WITH_ACCENTS = /\P{M}\p{M}*|\p{M}+/gu;

const wrapParagraph = (paragraph, width, measure) => {
  const lines = [''];
  let used = 0;
  const place = (piece, needed) => {
    if (used > 0 && used + needed > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += measure(piece);
  };

  for (const word of paragraph.match(WORD) ?? []) {
    const needed = measure(word.trimEnd());
    if (needed <= width) place(word, needed);
    else word.match(LETTER_WITH_ACCENTS).forEach((letter) => place(letter, measure(letter)));
  }
  return lines.map((line) => line.trimEnd());
};

/** Breaks text into lines no wider than `width`: at spaces, and inside a word that is too long. */
export const wrapText = (text, width, measure) =>
  text
    .split('\n')
    .flatMap((paragraph) =>
      measure(paragraph) <= width ? paragraph : wrapParagraph(paragraph, width, measure),
    );
