import { PDFArray, PDFDict, PDFHexString, PDFString, type PDFContext, type PDFName, type PDFObject } from 'pdf-lib';

import { textBetween, wordBetween } from './words';

const code = (character: string): number => character.charCodeAt(0);
const [OPEN_ANGLE, CLOSE_ANGLE, OPEN_SQUARE, CLOSE_SQUARE, OPEN_ROUND, CLOSE_ROUND] = [...'<>[]()'].map(code);
const [SLASH, BACKSLASH, PERCENT, ZERO, NINE, LETTER_R, CR, LF] = [...'/\\%09R\r\n'].map(code);

const [REGULAR, SPACE, DELIMITER] = [0, 1, 2];
const KINDS = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') KINDS[code(character)] = SPACE;
for (const character of '()<>[]{}/%') KINDS[code(character)] = DELIMITER;

const MAX_DEPTH = 500;

/** Where parsed objects go, and what a reference in the file stands for there. */
export interface ObjectHome {
  context: PDFContext;
  /** Collects every dictionary, nested ones too. */
  dicts?: PDFDict[];
  refer(objectNumber: number, generation: number): PDFObject;
}

/** Reads PDF syntax into pdf-lib's objects. It is strict: on anything malformed it throws, and never guesses. */
export class Scanner {
  constructor(
    readonly bytes: Uint8Array,
    public position: number,
    private readonly home: ObjectHome,
  ) {}

  fail(expected: string): never {
    throw new Error(`Expected ${expected} at byte ${this.position}`);
  }

  /** Moves past the keyword, if it comes next. */
  skip(keyword: string): boolean {
    this.peek();
    for (let index = 0; index < keyword.length; index++) {
      if (this.bytes[this.position + index] !== keyword.charCodeAt(index)) return false;
    }
    this.position += keyword.length;
    return true;
  }

  integer(): number {
    return this.wholeNumber() ?? this.fail('a whole number');
  }

  /** Reads `12 0 obj`, and returns the 12. */
  objectHeader(): number {
    const objectNumber = this.integer();
    this.integer();
    return this.skip('obj') ? objectNumber : this.fail('obj');
  }

  /** The bytes after the `stream` keyword, as a view. */
  streamData(length: number | undefined): Uint8Array {
    if (this.bytes[this.position] === CR) this.position++;
    if (this.bytes[this.position++] !== LF || length === undefined || length < 0) this.fail('a stream');
    const data = this.bytes.subarray(this.position, (this.position += length));
    return this.skip('endstream') ? data : this.fail('endstream');
  }

  value(depth = 0): PDFObject {
    if (depth > MAX_DEPTH) this.fail('less nesting');
    switch (this.peek()) {
      case SLASH:
        return this.word()!;
      case OPEN_SQUARE:
        return this.array(depth + 1);
      case OPEN_ROUND:
        return this.literalString();
      case OPEN_ANGLE:
        return this.bytes[this.position + 1] === OPEN_ANGLE ? this.dict(depth + 1) : this.hexString();
      default:
        return this.reference() ?? this.word() ?? this.fail('a value');
    }
  }

  dict(depth = 0): PDFDict {
    if (!this.skip('<<')) this.fail('a dictionary');
    const dict = PDFDict.withContext(this.home.context);
    this.home.dicts?.push(dict);
    while (this.peek() === SLASH) dict.set(this.word() as PDFName, this.value(depth));
    return this.skip('>>') ? dict : this.fail('a key');
  }

  /** The next byte that is neither space nor comment. */
  private peek(): number {
    const { bytes } = this;
    for (let inComment = false; this.position < bytes.length; this.position++) {
      const byte = bytes[this.position];
      if (inComment) inComment = byte !== CR && byte !== LF;
      else if (byte === PERCENT) inComment = true;
      else if (KINDS[byte] !== SPACE) return byte;
    }
    return -1;
  }

  /** A name, a number or a keyword. */
  private word(): PDFObject | undefined {
    const start = this.position++;
    while (this.isRegular(this.position)) this.position++;
    return wordBetween(this.bytes, start, this.position);
  }

  private isRegular(position: number): boolean {
    return position < this.bytes.length && KINDS[this.bytes[position]] === REGULAR;
  }

  private wholeNumber(): number | undefined {
    this.peek();
    const { bytes } = this;
    let end = this.position;
    let value = 0;
    while (end < bytes.length && bytes[end] >= ZERO && bytes[end] <= NINE) value = value * 10 + bytes[end++] - ZERO;
    if (end === this.position || this.isRegular(end)) return undefined;
    this.position = end;
    return value;
  }

  private reference(): PDFObject | undefined {
    const start = this.position;
    const objectNumber = this.wholeNumber();
    const generation = objectNumber === undefined ? undefined : this.wholeNumber();
    if (generation !== undefined && this.peek() === LETTER_R) {
      this.position++;
      return this.home.refer(objectNumber!, generation);
    }
    this.position = start;
    return undefined;
  }

  private array(depth: number): PDFArray {
    this.position++;
    const array = PDFArray.withContext(this.home.context);
    while (this.peek() !== CLOSE_SQUARE) array.push(this.value(depth));
    this.position++;
    return array;
  }

  private hexString(): PDFHexString {
    const end = this.bytes.indexOf(CLOSE_ANGLE, this.position);
    const digits = textBetween(this.bytes, this.position + 1, end).replace(/\s/g, '');
    if (end < 0 || /[^\da-f]/i.test(digits)) this.fail('hexadecimal digits');
    this.position = end + 1;
    return PDFHexString.of(digits);
  }

  private literalString(): PDFString {
    const start = ++this.position;
    for (let open = 1; open > 0; this.position++) {
      if (this.position >= this.bytes.length) this.fail('the end of a string');
      const byte = this.bytes[this.position];
      if (byte === BACKSLASH) this.position++;
      else if (byte === OPEN_ROUND) open++;
      else if (byte === CLOSE_ROUND) open--;
    }
    return PDFString.of(textBetween(this.bytes, start, this.position - 1));
  }
}
