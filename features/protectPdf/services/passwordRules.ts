const MIN_CHARACTERS = 4;
const MAX_CHARACTERS = 32;
// AES-256 PDFs hold this much of a password. With more, no reader could open the file.
const MAX_BYTES = 127;
const HARD_TO_GUESS_CHARACTERS = 12;

const LENGTH_RULE = `${MIN_CHARACTERS} to ${MAX_CHARACTERS} characters`;

/** An accented letter counts once, however the keyboard composed it. */
function characterCount(password: string): number {
  return [...password.normalize('NFC')].length;
}

/** Why a PDF can't have this password, or undefined if it can. */
export function passwordProblem(password: string): string | undefined {
  const count = characterCount(password);
  if (count < MIN_CHARACTERS || count > MAX_CHARACTERS) return `Use ${LENGTH_RULE}`;
  if (/\p{Cc}/u.test(password)) return 'A password can’t contain tabs or line breaks';
  if (new TextEncoder().encode(password.normalize('NFC')).length > MAX_BYTES) {
    return 'That is too many emoji for a PDF password. Remove one.';
  }
  return undefined;
}

export function confirmationProblem(password: string, confirmation: string): string | undefined {
  if (confirmation === '') return 'Type the password again';
  return password.normalize('NFC') === confirmation.normalize('NFC') ? undefined : 'Passwords don’t match';
}

/** What is worth knowing about a password that is allowed. */
export function passwordAdvice(password: string): string {
  if (passwordProblem(password)) return LENGTH_RULE;
  if (password !== password.trim()) return 'The space at its start or end is part of the password.';
  if (/[^ -~]/.test(password)) return 'Some older PDF readers can’t take accents or emoji.';
  return characterCount(password) < HARD_TO_GUESS_CHARACTERS
    ? `Fine, but ${HARD_TO_GUESS_CHARACTERS} or more characters are safer.`
    : 'That’s a good length.';
}
