import { onePage, rawPdf } from '../fixtures/rawPdf';
import { expect, test } from './support';
import { openPdf } from './support/readers';

const NAME = `"it's" <img src=x onerror=alert(1)> 50%25 #.. 🙂`;

function activePdf(linkTo) {
  const script = `<</S/JavaScript/JS(app.alert\\(1\\); app.launchURL\\("${linkTo}"\\); while\\(true\\){})>>`;
  return rawPdf({
    ...onePage('Quiet'),
    1: `<</Type/Catalog/Pages 2 0 R/OpenAction${script}/Names<</JavaScript<</Names[(start)${script}]>>>>>>`,
    3: `<</Type/Page/Parent 2 0 R/Contents 4 0 R/AA<</O${script}>>/Annots[<</Subtype/Link/Rect[0 0 200 200]/Border[0 0 0]/A<</S/URI/URI(${linkTo})>>>>]>>`,
  });
}

test('names stay text, and a PDF’s scripts and links never run', async ({ app, page, server }) => {
  const events = [];
  page.on('dialog', () => events.push('dialog')).on('popup', () => events.push('popup'));
  page.on('request', (request) => request.url().endsWith('/link') && events.push('link'));

  const incoming = `${NAME} </script> ../../files/x.pdf`;
  await page.evaluate(
    ([name, bytes]) =>
      dispatchEvent(
        new CustomEvent('incomingfiles', { detail: [1, 2].map(() => new File([new Uint8Array(bytes)], name)) }),
      ),
    [incoming, [...activePdf(`${server.url}/link`)]],
  );
  await expect(app.text('Open 2 files in')).toBeVisible();
  await app.tap('Merge PDF');
  await expect(app.text(incoming)).toBeVisible();
  await page.getByRole('switch', { name: 'Bookmark each file' }).click();
  await app.run('Merge 2 PDFs');

  await app.tap(/^Rename/);
  await app.type('Name', NAME);
  await app.tap('Rename');
  const [{ bytes }] = await app.delivered();
  expect((await (await openPdf(bytes)).getOutline())[0].title).toContain(`${NAME} </script> ../../files/x`);

  await app.tap('Open');
  await expect(page.getByRole('heading', { name: `${NAME}.pdf` })).toBeVisible();
  await page.getByRole('img', { name: 'Page 1' }).last().click({ force: true });
  expect(await app.stored('files')).toEqual([expect.stringMatching(/^mergePdf-[\w-]+\.pdf$/)]);
  expect(events).toEqual([]);
});
