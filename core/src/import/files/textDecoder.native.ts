import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/**
 * A phone's own decoder knows UTF-8 alone. It is replaced only when a file is read, to spare start-up.
 * @public Metro picks this file by its name.
 */
export function completeTextDecoder(): void {
  Object.assign(globalThis, { TextDecoder });
}
