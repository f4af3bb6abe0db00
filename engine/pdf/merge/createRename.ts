import { memoize } from 'es-toolkit';

export type Rename = (name: string) => string;

const UTF16_MARK = '\xfe\xff';

/** Renames for the file at `position`: a name stays unless an earlier file took it. */
export function createRename(taken: Set<string>, position: number): Rename {
  return memoize((name: string) => {
    let free = name;
    for (let number = position; taken.has(free); number++) {
      const suffix = `-${number}`;
      free = name + (name.startsWith(UTF16_MARK) ? suffix.replace(/./g, '\0$&') : suffix);
    }
    taken.add(free);
    return free;
  });
}
