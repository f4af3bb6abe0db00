import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { editPdf } from '@/features/editPdf';
import { failure } from '@/utils/errors';

import { fakeServices, PDF_FACTS, restarted, writingTask } from '../fakes/services';
import { pick, renderApp, tap } from './renderApp';

const field = (index, changes) => ({
  page: 1,
  index,
  fillable: true,
  rect: { x: 50, y: 700 - 50 * index, w: 200, h: 30 },
  rotation: 0,
  values: [],
  options: [],
  color: '#000000',
  name: changes.label,
  ...changes,
});
const FIELDS = [
  field(0, { kind: 'text', label: 'Postcode', maxLength: 6 }),
  field(1, { kind: 'checkbox', label: 'Pets', onValue: '/Yes' }),
  field(2, { kind: 'signature', label: 'Tenant signs' }),
];

function InkPad(props) {
  return <View testID="ink pad" {...props} />;
}

async function openTool(facts = {}) {
  const services = await fakeServices();
  services.device.InkPad = InkPad;
  Object.assign(services.engines.pdf, {
    inspectPdf: async () => ({ ...PDF_FACTS, pageCount: 3, ...facts }),
    measurePdfPages: async ({ pages }) => pages.map(() => ({ box: { x: 0, y: 0, w: 600, h: 800 }, rotation: 0 })),
    readPdfPageMarks: async ({ page }) => ({ marks: [], hasFields: page === 1 }),
    readPdfFields: async () => FIELDS,
    previewTextBlock: async () => ({ outline: 'M0 0' }),
    editPdf: writingTask(services, { pageCount: 3 }),
  });
  await renderApp(services, [editPdf]);
  await tap('Edit PDF');
  await pick(services, 'lease.pdf');
  return services;
}

async function showViewer() {
  const layout = { width: 390, height: 600 };
  const loading = await screen.findByLabelText('Opening the pages');
  await act(async () => fireEvent(loading, 'layout', { nativeEvent: { layout } }));
}

async function activate(name) {
  const target = await screen.findByLabelText(name);
  await act(async () => fireEvent(target, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }));
}

/** The field on the page has the same label as the dialog's. */
async function type(label, text) {
  await act(async () => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));
}

async function savedEdits({ engines }) {
  await tap('Save');
  await screen.findByText('Result');
  return engines.pdf.editPdf.mock.lastCall[0];
}

test('fields are filled, too long a text is refused, and Undo takes back one step', async () => {
  const services = await openTool();
  await showViewer();
  await activate('Postcode');
  await type('Postcode', '1100011');
  await tap('Done');
  expect(await screen.findByText('This takes up to 6 characters, not 7')).toBeVisible();
  await type('Postcode', '110001 ');
  await tap('Done');
  await activate('Pets');
  await tap('Undo');
  expect((await savedEdits(services)).fieldValues).toEqual([{ name: 'Postcode', values: ['110001'] }]);
});

test('a signature is drawn once, fits its field, and is still there after a restart', async () => {
  const services = await openTool();
  await showViewer();
  await activate('Tenant signs');
  const stroke = [0, 300].map((x) => ({ x, y: x / 3 }));
  await act(async () => fireEvent(screen.getByTestId('ink pad'), 'stroke', stroke));
  await tap('Save signature');
  const [signature] = (await savedEdits(services)).annotations;
  expect(signature.points.map(({ x, y }) => [x, y].map(Math.round))).toEqual([
    [106, 630],
    [194, 600],
  ]);

  screen.unmount();
  await renderApp(await restarted(services), [editPdf]);
  await tap('Edit PDF');
  await pick(services, 'another.pdf');
  await showViewer();
  await activate('Tenant signs');
  expect((await savedEdits(services)).annotations).toMatchObject([{ points: signature.points }]);
});

test('Pages rotates, reorders and deletes, but never the last page', async () => {
  const services = await openTool();
  await tap('Pages');
  await tap('Page 2', 'checkbox');
  await tap('Delete');
  await tap('Page 2', 'checkbox');
  await tap('Rotate');
  await tap('Earlier');
  await tap('Select all');
  await tap('Delete');
  expect(await screen.findByText('A PDF needs at least one page')).toBeVisible();
  await tap('Done');
  expect((await savedEdits(services)).pages).toEqual([
    { page: 3, turn: 90 },
    { page: 1, turn: 0 },
  ]);
});

test('the draft of a locked file never lands on another file', async () => {
  const services = await openTool();
  await showViewer();
  await activate('Pets');
  await tap('Back');
  await tap('Keep draft');

  const { inspectPdf } = services.engines.pdf;
  services.engines.pdf.inspectPdf = jest.fn(inspectPdf).mockRejectedValueOnce(failure('wrongPassword'));
  await tap('Edit PDF');
  await tap('Cancel');
  await pick(services, 'another.pdf');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a signed PDF says what will be lost before it opens', async () => {
  await openTool({ signed: true });
  expect(await screen.findByText(/digital signature of lease.pdf will be lost/)).toBeVisible();
  await tap('Edit anyway');
  expect(await screen.findByRole('radio', { name: 'Text box' })).toBeVisible();
});

test('a dynamic XFA form is refused by name', async () => {
  await openTool({ dynamicXfa: true });
  expect(await screen.findByText(/dynamic XFA form/)).toBeVisible();
});
