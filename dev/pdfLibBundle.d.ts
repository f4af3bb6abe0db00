// pdf-lib's own modules need a tslib that Metro can't load. Its bundled build needs nothing.
declare module 'pdf-lib/dist/pdf-lib.esm.min.js' {
  export * from 'pdf-lib';
}
