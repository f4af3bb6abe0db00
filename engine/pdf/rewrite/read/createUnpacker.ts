import { PDFDict, PDFName } from 'pdf-lib';

import { numberAt, valuesAt } from '../entries';
import { inflate } from '../inflate';
import { LIMITS, pastLimit } from '../limits';

export type Unpack = (dict: PDFDict, data: Uint8Array) => Uint8Array;

const FIRST_PNG_PREDICTOR = 10;
const [ROW_PLAIN, ROW_UP] = [0, 2];

/** Only the row filters that writers use for cross-reference streams. */
function undoPredictor(data: Uint8Array, parameters: PDFDict): Uint8Array {
  const predictor = numberAt(parameters, 'Predictor') ?? 1;
  if (predictor === 1) return data;
  const columns = numberAt(parameters, 'Columns') ?? 1;
  const rows = data.length / (columns + 1);
  if (predictor < FIRST_PNG_PREDICTOR || !Number.isInteger(rows)) throw new Error('Unusual predictor');
  const plain = new Uint8Array(rows * columns);
  for (let from = 0, to = 0; from < data.length;) {
    const filter = data[from++];
    if (filter !== ROW_PLAIN && filter !== ROW_UP) throw new Error('Unusual row filter');
    const addsAbove = filter === ROW_UP && to > 0;
    for (const end = to + columns; to < end; to++) plain[to] = data[from++] + (addsAbove ? plain[to - columns] : 0);
  }
  return plain;
}

/** Unpacks one file's object and cross-reference streams, which share one allowance of memory. */
export function createUnpacker(): Unpack {
  let allowance = LIMITS.unpackedBytes;
  return (dict, packed) => {
    const parameters = valuesAt(dict, 'DecodeParms');
    return valuesAt(dict, 'Filter').reduce((data, filter, index) => {
      if (filter !== PDFName.FlateDecode) throw new Error(`Unusual filter ${filter}`);
      const unpacked = inflate(data, allowance);
      if (!unpacked) throw pastLimit('unpackedBytes');
      allowance -= unpacked.length;
      return parameters[index] instanceof PDFDict ? undoPredictor(unpacked, parameters[index]) : unpacked;
    }, packed);
  };
}
