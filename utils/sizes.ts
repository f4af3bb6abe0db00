const UNITS = ['B', 'KB', 'MB', 'GB'];

// Portals disagree on what a KB is, so each bound takes the reading that satisfies both.
export function ceilingBytes(kb: number): number {
  return Math.floor(kb * 1000);
}

export function floorBytes(kb: number): number {
  return Math.ceil(kb * 1024);
}

/** Limits are round figures, so a size just under or over one never rounds onto it. */
function threeDigits(bytes: number): number {
  const step = 10 ** Math.max(0, String(Math.trunc(bytes)).length - 3);
  const nearest = Math.round(bytes / step);
  return step * (nearest % 10 === 0 ? nearest + Math.sign(Math.round(bytes) - nearest * step) : nearest);
}

/** Three significant digits in decimal units, as phones show sizes. */
export function formatBytes(bytes: number): string {
  const rounded = threeDigits(bytes);
  const unit = Math.min(UNITS.length - 1, Math.floor((String(Math.trunc(rounded)).length - 1) / 3));
  return `${rounded / 1000 ** unit} ${UNITS[unit]}`;
}

export function savingPercent(inputBytes: number, outputBytes: number): number {
  return inputBytes > 0 ? Math.max(0, Math.round((1 - outputBytes / inputBytes) * 100)) : 0;
}
