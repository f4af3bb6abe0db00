import { contractPdf } from '../../fixtures/editable';
import { protectedPdf } from '../../fixtures/protectedPdf';
import { expect, test } from '../support';
import { annotationsOn, answer, goToPage, sheet, swipe } from '../support/editing';
import { restingBox } from '../support/restingBox';
import { openPdf, pageTexts } from '../support/readers';

const PASSWORD = 'abcd1234';

test('fill in, tick and sign a protected contract, drop its last page, and share it still protected', async ({
  app,
  file,
}) => {
  await app.tap('Edit PDF');
  await app.pick([file('contract.pdf', await protectedPdf(await contractPdf(), { user: PASSWORD }))]);
  await app.enterPassword(PASSWORD);

  await app.tap('Tenant');
  await app.page.getByRole('textbox', { name: 'Tenant' }).fill('Łódź Trading');
  await app.tap('Next');
  await app.snap('field');
  await answer(app, 'Postcode', '110001');
  await app.tap('Term');
  await app.snap('choice');
  await app.choose('12 months');
  await app.page.getByRole('checkbox', { name: 'Pets' }).click();
  await app.page.getByRole('checkbox', { name: 'Payment' }).last().click();
  await app.snap('filled');

  await goToPage(app, 2);
  const page = sheet(app, 2, 600);
  await app.choose('Fill & sign');
  await app.tap('Check mark');
  await page.tap([300, 94]);
  await app.choose('Today’s date');
  await page.tap([200, 195]);
  await app.tap('Done');
  await app.choose('Fill & sign');
  await app.tap('Signature');
  const pad = await restingBox(app.page.getByRole('img', { name: 'Signature pad' }));
  const scrawl = [170, 60, 180, 120, 170, 130, 160].map((down, step) => [pad.x + 40 + 45 * step, pad.y + down]);
  await swipe(app, scrawl);
  await app.snap('signature');
  await app.tap('Save signature');
  await page.tap([280, 290]);
  await app.choose('Resize');
  await app.tap('Larger');
  await app.snap('signed');

  await app.tap('Pages');
  await app.page.getByRole('checkbox', { name: 'Page 3' }).click();
  await app.snap('pages');
  await app.tap('Delete');
  await app.tap('Done');
  await app.run('Save');
  await expect(app.text('Still protected')).toBeVisible();

  const [{ bytes }] = await app.delivered();
  await expect(openPdf(bytes)).rejects.toThrow(/password/i);
  const pdf = await openPdf(bytes, PASSWORD);
  expect(await pageTexts(pdf)).toEqual([
    expect.stringMatching(/^Tenancy agreement/),
    expect.stringMatching(/^I have read/),
  ]);
  const fields = Object.entries(await pdf.getFieldObjects()).map(([name, boxes]) => [name, boxes.at(-1).value]);
  expect(Object.fromEntries(fields)).toEqual({
    Tenant: 'Łódź Trading',
    Postcode: '110001',
    Term: '12 months',
    Pets: 'Yes',
    Payment: '1',
    Remarks: 'None so far',
  });
  const [tick, date, signature] = await annotationsOn(pdf, 2);
  expect([tick.subtype, date.subtype, signature.subtype]).toEqual(['Ink', 'FreeText', 'Ink']);
  expect(date.contentsObj.str).toContain(String(new Date().getFullYear()));
  expect(signature.rect[2] - signature.rect[0]).toBeGreaterThan(88);
});
