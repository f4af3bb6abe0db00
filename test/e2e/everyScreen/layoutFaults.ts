/** Runs in the page. Lists what is too small, covered, clipped or broken in the top layer. */
export function layoutFaults(): string[] {
  const TARGET = 44;
  const CONTROLS =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';
  const NAME_OF_FILE_OR_PACKAGE = /@|_\d|\.(pdf|jpg|png|txt)/;

  const faults = new Set<string>();
  const layer = [...document.querySelectorAll('#root, [aria-modal]')].at(-1);
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const around = (element) => (element ? [element, ...around(element.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const middleOf = (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [x + width / 2, y + height / 2];
  };

  // `scrollIntoView` would also move the clipping views that no finger can scroll.
  function isReachable(control) {
    const before = around(control.parentElement).map((view) => [view, view.scrollLeft, view.scrollTop]);
    for (const [view] of before) {
      if (scrolls(view, 'X')) view.scrollLeft += middleOf(control)[0] - middleOf(view)[0];
      if (scrolls(view, 'Y')) view.scrollTop += middleOf(control)[1] - middleOf(view)[1];
    }
    const hit = document.elementFromPoint(...middleOf(control));
    for (const [view, scrollLeft, scrollTop] of before) Object.assign(view, { scrollLeft, scrollTop });
    return control.contains(hit) || (control.ariaDisabled === 'true' && hit?.contains(control));
  }

  function isClipped(box, parent) {
    return [
      ['X', 'left', 'right'],
      ['Y', 'top', 'bottom'],
    ].some(([axis, start, end]) => {
      let part = box;
      for (const view of around(parent)) {
        const frame = view.getBoundingClientRect();
        if (scrolls(view, axis)) {
          if (frame[end] - frame[start] < TARGET) return true;
          part = frame;
        } else if (getComputedStyle(view)[`overflow${axis}`] === 'hidden') {
          if (part[start] < frame[start] - 1 || part[end] > frame[end] + 1) return true;
        }
      }
      return false;
    });
  }

  for (const control of [...layer.querySelectorAll(CONTROLS)].filter(isShown)) {
    // What lies on a PDF's page has the page's own size, and is reached by zooming and panning.
    if (control.style.transform.includes('scale')) continue;
    const name = `“${control.ariaLabel ?? control.textContent}”`;
    const box = control.getBoundingClientRect();
    if (name === '“”') faults.add(`A ${control.role ?? 'field'} has no label`);
    if (Math.min(box.width, box.height) < TARGET - 0.5) faults.add(`${name} is too small`);
    if (!isReachable(control)) faults.add(`${name} is covered`);
    if (isClipped(box, control.parentElement)) faults.add(`${name} is clipped`);
  }

  const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: holder, textContent: text } = texts.currentNode;
    if (!isShown(holder) || holder.closest('textarea, svg') || NAME_OF_FILE_OR_PACKAGE.test(text)) continue;
    for (const { 0: word, index } of text.slice(0, 300).matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (range.getClientRects().length > 1) faults.add(`“${word}” is broken across lines`);
      if (isClipped(range.getBoundingClientRect(), holder)) faults.add(`“${text.slice(0, 40)}” is clipped`);
    }
  }
  return [...faults];
}
