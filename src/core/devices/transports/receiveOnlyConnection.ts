import type { Connection } from './Transport';

export const RECEIVE_ONLY_CONNECTION: Connection = {
  write: () => Promise.reject(new Error('This transport does not accept writes')),
};
