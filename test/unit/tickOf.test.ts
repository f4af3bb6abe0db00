import { PDFContext, PDFName, PDFString } from 'pdf-lib';

import { tickOf } from '@/engine/pdf/edit/form/tickOf';

const showing = (character) => `q BT /ZaDb 9 Tf 1 2 Td ${character} ET Q`;

test.each([
  ['check', undefined, showing('(4) Tj')],
  ['cross', undefined, showing('(8)Tj')],
  ['cross', undefined, 'BT /Helv 9 Tf (X) Tj ET'],
  ['circle', undefined, showing('<6C> Tj')],
  ['square', undefined, showing('[(n)] TJ')],
  ['diamond', undefined, showing('(\\165) Tj')],
  ['star', '4', showing('(H) Tj')],
  ['cross', undefined, 'q 1 1 6 6 re W n 2 6.5 m 6.5 2 l 6.5 6.5 m 2 2 l s Q'],
  ['check', '8', '0 0 m 0 9 l 9 9 l 9 0 l h B 1 4 m 3 1 l 8 8 l S'],
  ['square', 'n', '2 2 5 5 re f'],
  ['star', 'H', undefined],
  // LibreOffice names a cross, and draws a check from a font of its own.
  [undefined, '8', 'BT /F5 11 Tf <01> Tj ET'],
])('a box shows %s if it names the style %s and draws %s', (tick, style, content) => {
  const context = PDFContext.create();
  const box = context.obj({
    MK: { CA: style && PDFString.of(style) },
    AP: { N: { Yes: content && context.flateStream(content) } },
  });
  expect(tickOf(box, PDFName.of('Yes'))).toBe(tick);
});
