import { buildEngine } from './buildEngine';
import { buildLicences } from './buildLicences';

void Promise.all([buildEngine(), buildLicences()]);
