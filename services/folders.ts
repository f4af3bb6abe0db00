/** The top-level folders of the app's storage. */
export const FOLDERS = {
  /** Finished outputs, named by id. */
  files: 'files',
  /** The names that users gave their files, so that a lost index can be rebuilt with them. */
  names: 'names',
  /** Inputs and scratch files of open jobs. Emptied at start-up. */
  jobs: 'jobs',
  /** Unsaved work that outlives the app. */
  drafts: 'drafts',
  /** Copies under their real names, for other apps to read. Emptied at start-up and on any delete. */
  outbox: 'outbox',
} as const;

/** Holds a folder for each input of a job or a draft, named by the input's id. */
export function inputsIn(folder: string): string {
  return `${folder}/inputs`;
}
