import { MESSAGES, type MessageCode } from '@/constants/messages';

/** An error as it crosses a worker's or the bridge's boundary. */
interface PlainError {
  code: string;
  userMessage: string;
  detail?: string;
}

/** A failure whose message is written for the user. `detail` is for developers and is never shown. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly detail?: string,
  ) {
    super(message);
  }
}

export function failure(code: MessageCode, cause?: unknown): AppError {
  const detail = cause instanceof Error ? `${cause.message}\n${cause.stack}` : cause && String(cause);
  return new AppError(code, MESSAGES[code], detail as string | undefined);
}

/** Caused by the state that the phone is in, and not by a file or an option. */
export function isTemporary({ code }: AppError): boolean {
  return ['engineStopped', 'lowStorage', 'unexpected'].includes(code);
}

function isPlainError(thrown: unknown): thrown is PlainError {
  return typeof thrown === 'object' && thrown !== null && 'userMessage' in thrown;
}

export function toAppError(thrown: unknown, otherwise: MessageCode = 'unexpected'): AppError {
  if (thrown instanceof AppError) return thrown;
  if (isPlainError(thrown)) return new AppError(thrown.code, thrown.userMessage, thrown.detail);
  return failure(otherwise, thrown);
}

export function toPlainError(thrown: unknown): PlainError {
  const { code, message, detail } = toAppError(thrown);
  return { code, userMessage: message, detail };
}
