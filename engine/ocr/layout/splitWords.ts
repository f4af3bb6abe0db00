/** Follows a hyphen that ended a line, until `mendSplitWords` has decided on it. */
export const LINE_END = '\v';

const SPLIT_WORD = /(\p{L}+)-\v(\p{Ll}+)/gu;
// Before a whole word, these can make another word with the hyphen than without: "re-sign", "co-op".
const MEANINGFUL_PREFIX = /^(re|co|un)$/i;

/** "igno-rant" becomes one word. "well-known" keeps its hyphen, as does any word that the dictionary doesn't know. */
export async function mendSplitWords(text: string, isWord: (word: string) => Promise<boolean>): Promise<string> {
  const joinable = new Set<string>();
  for (const [split, first, second] of text.matchAll(SPLIT_WORD)) {
    const hyphenatedElsewhere = text.includes(`${first}-${second}`);
    const ambiguous = MEANINGFUL_PREFIX.test(first) && (await isWord(second));
    if (!hyphenatedElsewhere && !ambiguous && (await isWord(first + second))) joinable.add(split);
  }
  return text
    .replace(SPLIT_WORD, (split, first: string, second: string) => (joinable.has(split) ? first + second : split))
    .replaceAll(LINE_END, '');
}
