import { cpSync, rmSync } from 'node:fs';

import { runExpo } from './expo';

// Expo serves only what is inside the preview's own public folder.
rmSync('dev/public/engine', { recursive: true, force: true });
cpSync('assets/engine', 'dev/public/engine', { recursive: true, filter: (file) => !file.endsWith('.ts') });

// Metro can't serve a lazily loaded module from outside the preview's folder.
process.env.EXPO_NO_METRO_LAZY = '1';

runExpo('dev', ['start', '--web', '--localhost', ...process.argv.slice(2)], 'inherit');
