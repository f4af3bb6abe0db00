/**
 * Runs in the page. Every use of storage, the engine's included, is a step, and the fault strikes `delayMs` after step
 * number `at`. A killed app's storage stops answering, so that nothing is cleaned up before the reload.
 */
export async function runWithFault({ job, fault, at, delayMs }) {
  const { storage } = window.device;
  const real = { ...storage };
  const steps = [];
  let struck = false;
  let struckAtWork = false;
  let timer;
  let die;
  const death = new Promise((resolve) => (die = () => resolve({ state: 'killed' })));
  let engineBack;

  function isAtWork() {
    const { state, activity } = window.jobs.latest.record;
    return state === 'running' && activity?.step !== 'Saving';
  }

  function strike() {
    struck = true;
    struckAtWork = isAtWork();
    if (fault === 'kill the app') die();
    if (fault === 'cancel') window.jobs.latest.cancel();
    if (fault === 'kill the engine') {
      const engine = document.querySelector('iframe');
      engineBack = new Promise((resolve) => engine.addEventListener('load', resolve));
      // A reload takes a moment, in which the page would go on answering.
      engine.contentWindow.ReactNativeWebView.postMessage = () => {};
      engine.contentWindow.location.reload();
    }
  }

  const stepping =
    (use, needsSpace) =>
    (...args) => {
      if (steps.push({ atWork: isAtWork(), needsSpace }) - 1 === at)
        timer = delayMs ? setTimeout(strike, delayMs) : strike();
      if (struck && fault === 'kill the app') return new Promise(() => {});
      if (struck && fault === 'fill the disk' && needsSpace) return Promise.reject(new Error('ENOSPC'));
      return use(...args);
    };

  for (const name of Object.keys(real)) storage[name] = stepping(real[name], ['adopt', 'copy', 'write'].includes(name));
  storage.openWriter = stepping(async (path) => {
    const { append, close } = await real.openWriter(path);
    return { append: stepping(append, true), close: stepping(close, false) };
  }, true);

  const result = await Promise.race([window.jobs.run(job), death]);
  clearTimeout(timer);
  await engineBack;
  if (result.state !== 'killed') Object.assign(storage, real);
  return { ...result, steps, struckAtWork };
}

/** Runs in the page. Everything that the app holds: its files as base64, and its index. */
export async function storedState() {
  const { storage } = window.device;
  const files = {};
  const visit = async (path) => {
    const children = await storage.list(path);
    for (const name of children) await visit(`${path}/${name}`);
    if (children.length === 0 && path.includes('/'))
      files[path] = (await storage.read(path, 0, await storage.size(path))).toBase64();
  };
  for (const folder of ['files', 'names', 'jobs', 'drafts', 'outbox']) await visit(folder);
  return { files, listed: window.jobs.services.library.files, index: { ...localStorage } };
}
