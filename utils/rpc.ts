import { createBirpc, type BirpcReturn, type ChannelOptions } from 'birpc';

import { toAppError, toPlainError } from './errors';

export type Peer<Remote extends object> = BirpcReturn<Remote, object>;

export const AS_JSON = { serialize: JSON.stringify, deserialize: JSON.parse };

/** Two-way calls over a channel. What one side throws reaches the other as an `AppError`. */
export function connect<Remote extends object, Local extends object>(
  local: Local,
  { serialize = (message) => message, deserialize = (message) => message, ...channel }: ChannelOptions,
): Peer<Remote> {
  return createBirpc<Remote, object>(local, {
    ...channel,
    timeout: -1,
    serialize: (message) => serialize(message.e ? { ...message, e: toPlainError(message.e) } : message),
    deserialize: (data) => {
      const message = deserialize(data);
      return message.e ? { ...message, e: toAppError(message.e) } : message;
    },
  });
}
