export const MESSAGES = {
  unreadable: "Can't open this file",
  wrongPassword: 'Incorrect password',
  passwordNeeded: 'This PDF needs its password',
  notProtected: 'This PDF is not protected',
  dynamicXfa: 'This is a dynamic XFA form, which has no real pages. Print it to PDF from Adobe Reader first.',
  alreadyOptimized: 'Already optimized',
  noText: 'No text found',
  noSubject: "Couldn't find a subject",
  noFiles: 'No files yet — pick a tool to start',
  lowStorage: 'Not enough free storage. Free some space and try again.',
  cancelled: 'Canceled',
  engineStopped: 'The job stopped, probably for lack of memory. Close other apps and try again.',
  unexpected: 'Something went wrong. Your files are unchanged, so you can try again.',
} as const;

export type MessageCode = keyof typeof MESSAGES;
