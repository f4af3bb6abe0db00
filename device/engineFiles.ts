import { Asset } from 'expo-asset';

import { ENGINE_ASSETS, ENGINE_BUILD, ENGINE_PAGE } from '@/assets/engine';
import { remembered } from '@/utils/remembered';

import { storage } from './storage';

const BUILDS = 'engine';
const PAGE = 'page.html';

/** Copies a bundled file to where the WebView may read it, once for each build of the engine. */
export const locateEngineAsset = remembered(async (name): Promise<string> => {
  const folder = `${BUILDS}/${ENGINE_BUILD}`;
  if (!(await storage.list(folder)).includes(name)) {
    // In a release this reads from the app's own package, despite its name.
    const { localUri } = await Asset.fromModule(name === PAGE ? ENGINE_PAGE : ENGINE_ASSETS[name]).downloadAsync();
    // Half a copy must never stand under the real name.
    const partial = `${folder}/${name}.partial`;
    await storage.remove(partial);
    await storage.adopt(localUri!, partial);
    await storage.move(partial, `${folder}/${name}`);
  }
  return storage.uri(`${folder}/${name}`);
});

export function locateEnginePage(): Promise<string> {
  return locateEngineAsset(PAGE);
}

export async function removeOtherEngineBuilds(): Promise<void> {
  const others = (await storage.list(BUILDS)).filter((build) => build !== ENGINE_BUILD);
  await Promise.all(others.map((build) => storage.remove(`${BUILDS}/${build}`)));
}
