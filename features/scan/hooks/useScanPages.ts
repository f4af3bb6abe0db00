import { mapValues, omit } from 'es-toolkit';

import type { ScanFilter } from '@/engine/protocol/scan';
import { useJob } from '@/features/job';
import type { OutsideFile } from '@/services/Device';
import { isBlocked } from '@/services/job/inputs';

import type { PageEdits, ScanOptions } from '../services/options';

interface ScanPages {
  edit(id: string, change: PageEdits): void;
  /** Also for the pages that are still to come. */
  filterAll(filter: ScanFilter): void;
  remove(id: string): void;
  /** Resolves to the new page's id. A page that it replaces goes only once the photo has opened. */
  addPhoto(photo: OutsideFile, replacedId?: string): Promise<string>;
}

export function useScanPages(): ScanPages {
  const { job, setOptions } = useJob<ScanOptions>();

  const edit: ScanPages['edit'] = (id, change) =>
    setOptions(({ edits }) => ({ edits: { ...edits, [id]: { ...edits[id], ...change } } }));

  const remove = (id: string): void => {
    job.inputs.remove(id);
    setOptions(({ edits }) => ({ edits: omit(edits, [id]) }));
  };

  return {
    edit,
    remove,
    filterAll: (filter) =>
      setOptions(({ edits }) => ({ filter, edits: mapValues(edits, (page = {}) => omit(page, ['filter'])) })),
    async addPhoto(photo, replacedId) {
      const [added] = await job.inputs.add([photo]);
      if (isBlocked(added)) {
        remove(added.id);
        throw added.error;
      }
      if (replacedId) {
        const filter = job.record.options.edits[replacedId]?.filter;
        if (filter) edit(added.id, { filter });
        job.inputs.move(
          added.id,
          job.inputs.all.findIndex(({ id }) => id === replacedId),
        );
        remove(replacedId);
      }
      return added.id;
    },
  };
}
