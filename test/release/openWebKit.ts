import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { globSync } from 'tinyglobby';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Debian's WebKitGTK, through its WebDriver. It needs a display. */
export async function openWebKit() {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  const call = async (method, path, body?) => {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: body && JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  };
  await expect(() => call('GET', '/status')).toPass();

  const [binary] = globSync('*/webkit*/MiniBrowser', { cwd: '/usr/lib', absolute: true });
  const browser = { binary, args: ['--automation', '--allow-file-access-from-file-urls=true'] };
  const { sessionId } = await call('POST', '/session', {
    capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': browser } },
  });
  return {
    goto: (url) => call('POST', `/session/${sessionId}/url`, { url }),
    execute: (script, ...args) => call('POST', `/session/${sessionId}/execute/sync`, { script, args }),
    close: () => call('DELETE', `/session/${sessionId}`).finally(() => driver.kill()),
  };
}
