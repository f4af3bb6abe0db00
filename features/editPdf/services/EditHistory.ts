import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand';

import type { PdfEdits } from '@/engine/protocol/pdfEdit';
import type { Job } from '@/services/job/Job';

const UNDO_STEPS = 500;

/** Undo and Redo over the job's options, which hold the edits so that its draft does too. */
export class EditHistory {
  readonly store = createStore<{ past: PdfEdits[]; future: PdfEdits[] }>(() => ({ past: [], future: [] }));

  constructor(private readonly job: Pick<Job<PdfEdits>, 'record' | 'setOptions'>) {}

  get edits(): PdfEdits {
    return this.job.record.options;
  }

  commit(edits: PdfEdits): void {
    if (isEqual(edits, this.edits)) return;
    this.store.setState(({ past }) => ({ past: [this.edits, ...past].slice(0, UNDO_STEPS), future: [] }));
    this.job.setOptions(edits);
  }

  undo(): void {
    this.travel('past', 'future');
  }

  redo(): void {
    this.travel('future', 'past');
  }

  private travel(to: 'past' | 'future', from: 'past' | 'future'): void {
    const state = this.store.getState();
    const [edits, ...further] = state[to];
    if (!edits) return;
    this.store.setState({ [to]: further, [from]: [this.edits, ...state[from]] });
    this.job.setOptions(edits);
  }
}
