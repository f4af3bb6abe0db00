/** Many typefaces draw l, I and 1 alike, and O and 0. This mends the cases that can't be a number or a code. */
export function withLookalikesMended(word: string): string {
  return word.replace(/^[I1|](?=['’][aeiouyhàâéèêîô]\p{L})/iu, 'l').replace(/^0(?=\p{Ll}{5,}\W?$|\.\p{Lu})/u, 'O');
}
