export type Measure = (text: string) => number;

const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

const words = new Intl.Segmenter(undefined, { granularity: 'word' });
const letters = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

export function lettersOf(text: string): string[] {
  return Array.from(letters.segment(text), ({ segment }) => segment);
}

/** Cut wherever a line may end: after a space or a hyphen, and between the words of a script that has no spaces. */
function piecesOf(paragraph: string): string[] {
  const pieces = [''];
  for (const { segment } of words.segment(paragraph)) {
    const afterBreak = /([ \u3000]|\p{L}[-–—])$/u.test(pieces[pieces.length - 1].slice(-2));
    if (segment.trim() && (afterBreak || UNSPACED_SCRIPT.test(segment))) pieces.push(segment);
    else pieces[pieces.length - 1] += segment;
  }
  return pieces;
}

/** One paragraph as lines of at most `width`. Only a word that is wider by itself is broken. */
export function wrapLines(paragraph: string, width: number, measure: Measure): string[] {
  const lines = [''];
  let used = 0;
  const pieces = piecesOf(paragraph).flatMap((piece) => (measure(piece.trimEnd()) > width ? lettersOf(piece) : piece));
  for (const piece of pieces) {
    if (used > 0 && piece.trim() && used + measure(piece.trimEnd()) > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += measure(piece);
  }
  return lines.map((line) => line.trimEnd());
}
