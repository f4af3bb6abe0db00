import { useJob } from '@/features/job';
import { useNumberForm, type NumberForm } from '@/hooks/useNumberForm';

import { problemsOf, type PassportOptions } from '../services/options';

const TYPED = ['customWidth', 'customHeight', 'minKb', 'targetKb'] as const;

export interface PassportForm extends NumberForm<(typeof TYPED)[number], PassportOptions> {
  options: PassportOptions;
  start(): void;
}

export function usePassportForm(): PassportForm {
  const current = useJob<PassportOptions, 'image'>();
  const form = useNumberForm(TYPED, current, problemsOf);
  return { ...form, options: current.options, start: () => form.submit(() => void current.job.start()) };
}
