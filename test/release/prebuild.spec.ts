import { expect, test } from '@playwright/test';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { globSync } from 'tinyglobby';

import { runExpo } from '@/dev/node/expo';

test.describe.configure({ mode: 'default' });

let project;
const read = (file) => readFileSync(resolve(project, file), 'utf8');
const permissionsIn = (file) =>
  [...read(file).matchAll(/<uses-permission[^>]*?\.(\w+)"[^>]*>/g)].map(([tag, name]) => ({
    name,
    removed: tag.includes('tools:node="remove"'),
  }));

// In a copy, because prebuild writes into the project.
test.beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'pocketfold-'));
  for (const file of globSync(['{app,package}.json', 'plugins/*', 'assets/*.png'])) cpSync(file, join(project, file));
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  runExpo(project, ['prebuild', '--no-install']);
});

test.afterAll(() => rmSync(project, { recursive: true }));

test('the Android release has no network and no microphone: only the camera, haptics and saving pictures', () => {
  const libraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml');
  const declared = [
    ...libraries,
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
  ].flatMap(permissionsIn);
  const removed = declared.filter((permission) => permission.removed).map(({ name }) => name);
  const held = new Set(declared.map(({ name }) => name).filter((name) => !removed.includes(name)));
  expect([...held].sort()).toEqual(['CAMERA', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('a debug build can still reach Metro', () => {
  expect(permissionsIn('android/app/src/main/AndroidManifest.xml')).toContainEqual({
    name: 'INTERNET',
    removed: false,
  });
});

test('Android makes no cloud backup', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test('Android lays out left to right, its WebView reports nothing, and its index has room', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:supportsRtl="false"');
  expect(manifest).toContain('WebView.MetricsOptOut" android:value="true"');
  expect(manifest).toContain('WebView.EnableSafeBrowsing" android:value="false"');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});

test('ML Kit is left out', () => {
  expect(read('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  expect(JSON.parse(read('package.json')).expo.autolinking.android.buildFromSource).toContain('expo-camera');
  expect(read('android/app/src/release/AndroidManifest.xml')).toMatch(
    /mlkit\.vision\.DEPENDENCIES" tools:node="remove"/,
  );
  expect(JSON.parse(read('ios/Podfile.properties.json'))['expo.camera.barcode-scanner-enabled']).toBe('false');
});

test('iOS asks only for the camera and photos, each with the app’s own reason', () => {
  const reasons = [
    ...read('ios/Pocketfold/Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g),
  ];
  expect(Object.fromEntries(reasons.map(([, name, reason]) => [name, reason]))).toEqual({
    Camera: expect.stringMatching(/^Pocketfold .*scan pages/),
    PhotoLibrary: expect.stringMatching(/^Pocketfold .*you pick/),
    PhotoLibraryAdd: expect.stringMatching(/^Pocketfold .*Save to device/),
    // The development client's, which its build phase strips from a release.
    LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
  });
  expect(read('ios/Pocketfold.xcodeproj/project.pbxproj')).toContain('Delete :NSLocalNetworkUsageDescription');
});

test('other apps can share and open PDFs and pictures', () => {
  const filters = read('android/app/src/main/AndroidManifest.xml').split('<intent-filter');
  const takingFiles = filters.filter((filter) => filter.includes('"application/pdf"') && filter.includes('"image/*"'));
  expect(takingFiles.map((filter) => /action\.(\w+)/.exec(filter)[1]).sort()).toEqual([
    'SEND',
    'SEND_MULTIPLE',
    'VIEW',
  ]);
  expect(read('ios/Pocketfold/Info.plist')).toContain('com.adobe.pdf');
  expect(read(globSync('ios/*sharing*/Info.plist', { cwd: project })[0])).toContain('com.apple.share-services');
});
