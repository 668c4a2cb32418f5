import uuid from 'react-native-uuid';

/** A browser's own, or react-native-get-random-values on a phone. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export function newId(): string {
  // Given no bytes, the library would take them from Math.random.
  const random = Array.from(crypto.getRandomValues(new Uint8Array(16)));
  return uuid.v4({ random });
}
