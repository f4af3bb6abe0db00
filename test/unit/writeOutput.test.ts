import { buffersIn } from '@/engine/worker/buffersIn';
import { writeOutput } from '@/engine/worker/writeOutput';

import { fc } from './property';

const spelled = (part) => ('path' in part ? Buffer.alloc(part.end - part.start, 255) : Buffer.from(part));

test('an output arrives whole and in order, though each message takes its buffer along', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.boolean(), fc.nat(1_000_000)), { maxLength: 6 }), async (shapes) => {
      const parts = shapes.map(([isRange, size], index) =>
        isRange ? { path: 'input', start: 0, end: size } : new Uint8Array(size).fill(index + 1),
      );
      const parcels = [];
      const sizeBytes = await writeOutput(parts, async (parcel) => void parcels.push(parcel));

      const expected = Buffer.concat(parts.map(spelled));
      expect(sizeBytes).toBe(expected.length);
      expect(Buffer.concat(parcels.flat().map(spelled)).equals(expected)).toBe(true);
      expect(parcels.flatMap(buffersIn)).toHaveLength(buffersIn(parcels).length);
    }),
    { numRuns: 20 },
  );
});
