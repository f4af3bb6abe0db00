/** The characters at bytes 0x80 and up, as far as each encoding differs from Latin-1. */
const PDF_DOC_ENCODING = '•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\x9f€';
const WINDOWS_ENCODING = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
/** What SASLprep (RFC 4013) leaves out of a password: soft hyphens, joiners, and the selectors that follow an emoji. */
const UNSEEN = /\u034f|[\u180b-\u180d\ufe00-\ufe0f]|[\xad\u1806\u2060\ufeff\u200b-\u200d]/g;

function asLatin1(text: string, encoding: string): string {
  return text.replace(/[^ -~]/g, (char) =>
    encoding.includes(char) ? String.fromCharCode(0x80 + encoding.indexOf(char)) : char,
  );
}

/**
 * The spellings under which a file may hold the password that was typed. Keyboards differ in how they compose
 * accents, and before AES-256 a password is one byte a letter, which PDFium takes as Latin-1 characters.
 */
export function passwordSpellings(typed: string): string[] {
  const composed = typed.normalize('NFC');
  const prepared = typed.replace(UNSEEN, '').normalize('NFKC') || typed;
  const unicode = [typed, composed, typed.normalize('NFD'), typed.normalize('NFKC'), prepared];
  return [...new Set([...unicode, asLatin1(composed, PDF_DOC_ENCODING), asLatin1(composed, WINDOWS_ENCODING)])];
}
