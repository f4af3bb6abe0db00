import { createContext, use } from 'react';

export interface Feedback {
  /** A short confirmation that goes away by itself. */
  tell(message: string): void;
  /** Runs a user's action, and shows its failure: a refused permission with Open Settings, anything else as a message. */
  attempt<T>(action: () => Promise<T>): Promise<T | undefined>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return use(FeedbackContext)!;
}
