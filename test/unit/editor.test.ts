import { Drag } from '@/features/editPdf/services/Drag';
import { EditHistory } from '@/features/editPdf/services/EditHistory';
import { Editor } from '@/features/editPdf/services/Editor';
import { NO_EDITS } from '@/features/editPdf/services/edits';
import { fieldTitle } from '@/features/editPdf/services/fieldTitle';
import { SourcePdf } from '@/features/editPdf/services/SourcePdf';

const PAGE = { page: 1, box: { x: 0, y: 0, w: 600, h: 800 }, rotation: 0 };

function editorOn(engine) {
  const job = { record: { options: NO_EDITS }, setOptions: (options) => (job.record = { options }) };
  return new Editor(new SourcePdf(engine, { path: 'a.pdf' }, 1), new EditHistory(job), (command) => command());
}

test.each(['before', 'while'])(
  'picking a tool %s the engine reads the words keeps highlight and tool',
  async (when) => {
    const editor = editorOn({
      async readPdfPageText() {
        if (when === 'while') editor.choose('ink');
        return { words: [] };
      },
    });
    editor.choose('highlight');
    const drag = new Drag(editor, { page: PAGE, point: { x: 100, y: 100 }, grain: 1 });
    drag.moveTo({ x: 300, y: 120 });
    drag.drop();
    if (when === 'before') editor.choose('ink');

    await new Promise((resolve) => editor.inTurn(resolve));
    expect(editor.edits.annotations).toMatchObject([{ type: 'highlight', rect: { x: 100, y: 100, w: 200, h: 20 } }]);
    expect(editor.state.tool).toBe('ink');
  },
);

test.each([
  ['f1 005(0)', 'Your answer'],
  ['p1-t12', 'Your answer'],
  ['Address 2', 'Address 2'],
  ['姓名1', '姓名1'],
  [
    '6. Mailing address (the applicant must report any change of it to the office within 30 days) - ZIP code',
    '6. Mailing address (the applicant must report … within 30 days) - ZIP code',
  ],
])('the field “%s” is asked for as “%s”', (label, title) => {
  expect(fieldTitle({ label })).toBe(title);
});
