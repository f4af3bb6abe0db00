import { spawnSync, type StdioOptions } from 'node:child_process';

// Without these, Expo reports usage, downloads DevTools and advertises itself on the network.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function runExpo(project: string, args: string[], stdio: StdioOptions = 'pipe'): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    stdio,
    encoding: 'utf8',
    env: { ...process.env, ...OFFLINE },
  });
  if (status !== 0) throw new Error(`expo ${args[0]} failed\n${stdout ?? ''}${stderr ?? ''}`);
}
