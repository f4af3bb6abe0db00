export { buildBrowserApp as default } from '@/dev/node/browserBuild';
