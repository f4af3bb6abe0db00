import { AppError } from './errors';

/** What is wrong with each option, in the user's words. A form shows them, and a run refuses on the first. */
export type Problems<Name extends string> = Partial<Record<Name, string>>;

/** An option left empty has no problem. */
export function rangeProblem(value: number | null, min: number, max: number, unit: string): string | undefined {
  if (value === null) return undefined;
  if (unit === 'px' && !Number.isInteger(value)) return 'Enter whole pixels';
  return value >= min && value <= max ? undefined : `Enter ${min} to ${max.toLocaleString('en-US')} ${unit}`;
}

export function refuseProblems(problems: Problems<string>): void {
  const problem = Object.values(problems).find(Boolean);
  if (problem) throw new AppError('badOption', problem);
}
