import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useFeedback } from '@/hooks/useFeedback';

import type { ResizeSettings } from '../services/options';
import { createSavedSettings, withSaved, type Saved } from '../services/savedSettings';

export interface SavedSettings {
  list: Saved[];
  add(name: string, settings: ResizeSettings): Promise<void>;
  remove(saved: Saved): void;
}

export function useSavedSettings(): SavedSettings {
  const { attempt, tell } = useFeedback();
  const [stored] = useState(createSavedSettings);
  const list = useStore(stored.store);
  useEffect(() => void attempt(() => stored.load()), [attempt, stored]);

  return {
    list,
    async add(name, settings) {
      // Had the first load failed, saving would replace what is stored.
      await stored.load();
      await stored.save(withSaved(stored.store.getState(), name, settings));
      tell('Settings saved');
    },
    remove: (saved) => void attempt(() => stored.save(list.filter((other) => other !== saved))),
  };
}
