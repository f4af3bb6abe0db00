import { partOf, type Gray } from '../gray';
import { LINE_HEIGHT, type TextModels, type WordReading } from '../models';
import { splitWhere } from '../splitWhere';
import { mergeReadings } from './mergeReadings';

const SURE_OF_KNOWN_WORD = 0.8;
const SURE_OF_OTHER_WORD = 0.9;
// Tesseract's Spanish, Polish and Turkish have no @, and put a letter in its place.
const ADDRESS = /^[^@]+\w\.[a-z]{2,}\W?$/;

function isDoubtful({ text, confidence, inDictionary }: WordReading): boolean {
  return confidence < (inDictionary ? SURE_OF_KNOWN_WORD : SURE_OF_OTHER_WORD) || ADDRESS.test(text);
}

/** Has Paddle read the parts of a line that Tesseract is unsure of. It is too slow to read everything. */
export async function withSecondOpinion(line: Gray, words: WordReading[], models: TextModels): Promise<WordReading[]> {
  const reread = async (run: WordReading[], start: number, end: number): Promise<WordReading[]> => {
    if (end - start < LINE_HEIGHT / 3) return run;
    const characters = await models.readCharacters(partOf(line, { x: start, y: 0, w: end - start, h: line.height }));
    return mergeReadings(
      run,
      characters.map((character) => ({ ...character, start: character.start + start, end: character.end + start })),
    );
  };
  if (words.length === 0) return reread([], 0, line.width);

  const runs = splitWhere(words, (before, word) => isDoubtful(before) !== isDoubtful(word));
  const settled = runs.map((run, index) => {
    if (!isDoubtful(run[0])) return run;
    const before = runs[index - 1]?.slice(-1)[0];
    const after = runs[index + 1]?.[0];
    return reread(run, before ? before.end + 2 : 0, after ? after.start - 2 : line.width);
  });
  return (await Promise.all(settled)).flat();
}
