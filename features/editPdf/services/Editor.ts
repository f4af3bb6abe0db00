import { mapValues } from 'es-toolkit';
import { createStore } from 'zustand';

import type { KeptPage, PdfEdits } from '@/engine/protocol/pdfEdit';
import { turn } from '@/utils/geometry';
import { DEFAULT_FONT_SIZE, DEFAULT_LINE_WIDTH, type Annotation } from '@/utils/marks/annotation';
import type { PdfField } from '@/utils/marks/pdfField';

import type { EditHistory } from './EditHistory';
import { marksOn, withFieldValues, withMark, withoutMark } from './edits';
import { withText } from './fitText';
import { MARK_TOOLS, type MarkTool } from './markTools';
import { newSignature, pageUnit, type ShownPage } from './newMarks';
import { withPages } from './pageOrder';
import { createSavedSignature } from './savedSignature';
import type { SourcePdf } from './SourcePdf';

/** What the editor is asking the user for. A field is always the source file's, without the user's values. */
type Question =
  | { about: 'markText'; mark: Annotation }
  | { about: 'fieldText' | 'fieldChoice'; field: PdfField }
  | { about: 'fillAndSign' }
  | { about: 'signature'; field?: PdfField };

export interface EditorState {
  tool: MarkTool | null;
  colors: Record<MarkTool, string>;
  /** Like `lineWidth`, as on a page of ordinary size. */
  fontSize: number;
  lineWidth: number;
  selection: Pick<Annotation, 'id' | 'page'> | null;
  /** The mark under the finger, which is no edit until the finger lifts. */
  dragged: Annotation | null;
  question: Question | null;
}

/** One PDF being edited: what is chosen and selected, and the commands of the toolbars and dialogs. */
export class Editor {
  readonly signature = createSavedSignature();
  readonly store = createStore<EditorState>(() => ({
    tool: null,
    colors: mapValues(MARK_TOOLS, ({ color }): string => color),
    fontSize: DEFAULT_FONT_SIZE,
    lineWidth: DEFAULT_LINE_WIDTH,
    selection: null,
    dragged: null,
    question: null,
  }));
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    readonly pdf: SourcePdf,
    readonly history: EditHistory,
    /** Shows a command's failure, and never rejects. */
    private readonly attempt: (command: () => Promise<unknown>) => Promise<unknown>,
  ) {}

  get state(): EditorState {
    return this.store.getState();
  }

  get edits(): PdfEdits {
    return this.history.edits;
  }

  get selected(): Annotation | undefined {
    const { selection } = this.state;
    return selection ? this.marksOn(selection.page).find(({ id }) => id === selection.id) : undefined;
  }

  marksOn(page: number): Annotation[] {
    return marksOn(this.edits, page, this.pdf.known.marksByPage[page] ?? []);
  }

  /** Only for a page that has been measured. */
  shownPage(page: number): ShownPage {
    const { box, rotation } = this.pdf.known.geometries[page - 1];
    const added = this.edits.pages?.find((kept) => kept.page === page)?.turn ?? 0;
    return { page, box, rotation: turn(rotation, added) };
  }

  /** Some commands wait for the engine. Each starts from what the one before it left. */
  inTurn(command: () => unknown): void {
    this.queue = this.queue.then(() => this.attempt(async () => command()));
  }

  choose(tool: MarkTool | null): void {
    this.store.setState({ tool, selection: null, question: null });
  }

  select(mark: Annotation | undefined): void {
    this.store.setState({ tool: null, selection: mark ? { id: mark.id, page: mark.page } : null });
  }

  ask(question: Question | null): void {
    this.store.setState({ question });
  }

  put(mark: Annotation): void {
    this.history.commit(withMark(this.edits, mark));
  }

  place(mark: Annotation): void {
    this.put(mark);
    this.select(mark);
  }

  remove(mark: Annotation): void {
    this.history.commit(withoutMark(this.edits, mark));
    this.select(undefined);
  }

  changeSelected(change: (mark: Annotation, page: ShownPage) => Annotation | Promise<Annotation>): void {
    this.inTurn(async () => {
      const { selected } = this;
      if (!selected) return;
      const page = this.shownPage(selected.page);
      const mark = await change(selected, page);
      this.put(mark);
      // A form wants the same size in every box.
      if (mark.fontSize && mark.fontSize !== selected.fontSize) {
        this.store.setState({ fontSize: mark.fontSize / pageUnit(page) });
      }
    });
  }

  /** Sets the text of a text box or a note. Without any, the mark goes. */
  async write(mark: Annotation, text: string): Promise<void> {
    if (!text) this.remove(mark);
    else if (mark.type === 'note') this.place({ ...mark, text });
    else this.place(await withText(this.pdf.engine, mark, this.shownPage(mark.page), text));
  }

  fill(field: PdfField, values: string[]): void {
    this.history.commit(withFieldValues(this.edits, field, values));
  }

  /** Signs in the field, or else where the user taps next. Asks for the signature first if none is saved. */
  sign(field?: PdfField): void {
    const strokes = this.signature.store.getState();
    if (strokes.length === 0) return this.ask({ about: 'signature', field });
    this.choose('signature');
    if (field) this.place(newSignature(this.shownPage(field.page), field.rect, strokes, this.state.colors.signature));
  }

  arrange(pages: KeptPage[]): void {
    this.history.commit(withPages(this.edits, pages, this.pdf.pageCount));
  }
}
