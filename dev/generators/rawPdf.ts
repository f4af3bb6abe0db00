// PDFs written out as syntax, for what no library would write.

const latin1 = (text: string): Buffer => Buffer.from(text, 'latin1');

export function rawStream(data: string | Uint8Array, entries = ''): string {
  const text = typeof data === 'string' ? data : Buffer.from(data).toString('latin1');
  return `<<${entries}/Length ${text.length}>>\nstream\n${text}\nendstream`;
}

/** Object 1 is the catalog, and null frees an object. With `previous`, the result is an incremental update of it. */
export function rawPdf(
  objects: Record<number, string | null>,
  { trailer = '', previous = latin1('%PDF-1.7\n') } = {},
): Buffer {
  let text = previous.toString('latin1');
  const previousTable = /startxref\n(\d+)\n%%EOF\n$/.exec(text)?.[1];
  let table = 'xref\n0 1\n0000000000 65535 f \n';
  for (const [number, body] of Object.entries(objects)) {
    const row = body === null ? '0000000000 00001 f' : `${String(text.length).padStart(10, '0')} 00000 n`;
    table += `${number} 1\n${row} \n`;
    if (body !== null) text += `${number} 0 obj\n${body}\nendobj\n`;
  }
  const entries = `/Root 1 0 R/Size 100${previousTable ? `/Prev ${previousTable}` : ''}${trailer}`;
  return latin1(`${text}${table}trailer\n<<${entries}>>\nstartxref\n${text.length}\n%%EOF\n`);
}

export const shownText = (text: string, y = 150): string => `BT /F1 18 Tf 20 ${y} Td (${text}) Tj ET`;

/** The objects of a one-page file whose page inherits its size and its font. */
export function onePage(text: string): Record<number, string> {
  return {
    1: '<</Type/Catalog/Pages 2 0 R>>',
    2: '<</Type/Pages/Count 1/Kids[3 0 R]/MediaBox[0 0 200 200]/Resources<</Font<</F1 5 0 R>>>>>>',
    3: '<</Type/Page/Parent 2 0 R/Contents 4 0 R>>',
    4: rawStream(shownText(text)),
    5: '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  };
}
