import fc from 'fast-check';

fc.configureGlobal({ seed: 20_270_108, numRuns: 200 });

export { fc };
