const END_BYTES = 1024 * 1024;

/** As text. What a reader needs before it can unpack anything stands near one end, uncompressed. */
export function textAtEnd(file: Blob, end: 'first' | 'last'): string {
  const part = end === 'first' ? file.slice(0, END_BYTES) : file.slice(-END_BYTES);
  return new TextDecoder('latin1').decode(new FileReaderSync().readAsArrayBuffer(part));
}

/** PDFium refuses a file whose streams and strings are encrypted differently, as if the password were wrong. */
export function mixesCiphers(file: Blob): boolean {
  const text = textAtEnd(file, 'first') + textAtEnd(file, 'last');
  const [streams, strings] = [/\/StmF\s*\/(\w+)/, /\/StrF\s*\/(\w+)/].map(
    (entry) => entry.exec(text)?.[1] ?? 'Identity',
  );
  return streams !== strings;
}
