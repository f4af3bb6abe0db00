import { chained, type Matrix } from '@/utils/orientation';

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** One `Do`: the picture or form that it names, and the transformation then in force. */
export interface DrawingCall {
  name: string;
  matrix: Matrix;
}

const [SLASH, OPEN, CLOSE, BACKSLASH, PERCENT, CR, LF, E, I, NINE] = [...'/()\\%\r\nEI9'].map((c) => c.charCodeAt(0));
const [REGULAR, SPACE, DELIMITER] = [0, 1, 2];
const KINDS = new Uint8Array(256);
for (const char of '\0\t\n\f\r ') KINDS[char.charCodeAt(0)] = SPACE;
for (const char of '()<>[]{}/%') KINDS[char.charCodeAt(0)] = DELIMITER;

const MAX_TOKEN_BYTES = 400;
const TEXT_AFTER_PICTURE = 8;

function afterString(content: Uint8Array, at: number): number {
  for (let open = 1; open > 0 && at < content.length; at++) {
    if (content[at] === BACKSLASH) at++;
    else if (content[at] === OPEN) open++;
    else if (content[at] === CLOSE) open--;
  }
  return at;
}

function afterLine(content: Uint8Array, at: number): number {
  while (at < content.length && content[at] !== CR && content[at] !== LF) at++;
  return at;
}

function afterWord(content: Uint8Array, at: number): number {
  while (at < content.length && KINDS[content[at]] === REGULAR) at++;
  return at;
}

/** An inline picture states no length, so it ends at the first EI that has plain text after it. */
function afterInlinePicture(content: Uint8Array, from: number): number {
  const isText = (byte: number): boolean => (byte > 31 && byte < 127) || (byte > 0 && KINDS[byte] === SPACE);
  for (let at = content.indexOf(E, from); at >= 0; at = content.indexOf(E, at + 1)) {
    const ends = content[at + 1] === I && KINDS[content[at + 2]] === SPACE;
    if (ends && content.subarray(at, at + 2 + TEXT_AFTER_PICTURE).every(isText)) return at + 2;
  }
  return content.length;
}

/** Follows a content stream's q, Q and cm to each Do. Like a viewer, it passes over what it can't make sense of. */
export function drawingCalls(content: Uint8Array): DrawingCall[] {
  const calls: DrawingCall[] = [];
  const saved: Matrix[] = [];
  let matrix = IDENTITY;
  // Where the last six operands start. Few are ever needed, so they aren't parsed until then.
  const operands = new Uint32Array(6);
  let operandCount = 0;

  function token(start: number): string {
    const end = Math.min(afterWord(content, start + 1), start + MAX_TOKEN_BYTES);
    let text = '';
    while (start < end) text += String.fromCharCode(content[start++]);
    return text;
  }
  const operand = (index: number): string => token(operands[(operandCount + index) % 6]);

  for (let at = 0; at < content.length;) {
    const start = at++;
    const byte = content[start];
    if (byte === OPEN) at = afterString(content, at);
    else if (byte === PERCENT) at = afterLine(content, at);
    if (KINDS[byte] !== REGULAR && byte !== SLASH) continue;

    at = afterWord(content, at);
    // Digits, signs, the point and the slash all come before the letters.
    if (byte <= NINE) {
      operands[operandCount++ % 6] = start;
      continue;
    }
    const operator = token(start);
    if (operator === 'q') saved.push(matrix);
    else if (operator === 'Q') matrix = saved.pop() ?? matrix;
    else if (operator === 'ID') at = afterInlinePicture(content, at);
    else if (operator === 'Do' && operandCount > 0) calls.push({ name: operand(5).slice(1), matrix });
    else if (operator === 'cm' && operandCount >= 6) {
      matrix = chained(IDENTITY.map((_, index) => parseFloat(operand(index)) || 0) as Matrix, matrix);
    }
    operandCount = 0;
  }
  return calls;
}
