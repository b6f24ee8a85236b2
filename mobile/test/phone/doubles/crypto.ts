// Real AES-GCM, with expo-crypto's rule that a string means base64.
import { createCipheriv, createDecipheriv, randomBytes, randomFillSync } from 'node:crypto';
import { Platform } from 'react-native';

export { randomUUID } from 'node:crypto';
export const getRandomValues = randomFillSync;
export const AESKeySize = { AES128: 128, AES192: 192, AES256: 256 };

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const bytesOf = (input, encoding: BufferEncoding = 'base64') =>
  typeof input === 'string' ? Buffer.from(input, encoding) : Buffer.from(input);

const given = (bytes, encoding) => (encoding === 'base64' ? bytes.toString('base64') : new Uint8Array(bytes));

export class AESEncryptionKey {
  constructor(readonly secret: Buffer) {}
  static generate = async () => new AESEncryptionKey(randomBytes(32));
  static import = async (input, encoding?) => new AESEncryptionKey(bytesOf(input, encoding));
  bytes = async () => new Uint8Array(this.secret);
  encoded = async (encoding) => this.secret.toString(encoding);
}

export class AESSealedData {
  constructor(readonly whole: Buffer) {}
  static fromCombined(combined) {
    if (typeof combined === 'string' && Platform.OS === 'android') {
      throw new Error("Value is a string, expected an Object: 'fromCombined' takes only bytes on Android.");
    }
    return new AESSealedData(bytesOf(combined));
  }
  combined = async (encoding?) => given(this.whole, encoding);
}

export async function aesEncryptAsync(plaintext, key, { additionalData = '' } = {}) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.secret, nonce).setAAD(bytesOf(additionalData));
  return new AESSealedData(
    Buffer.concat([nonce, cipher.update(bytesOf(plaintext)), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync({ whole }, key, { additionalData = '', output = 'bytes' } = {}) {
  const decipher = createDecipheriv('aes-256-gcm', key.secret, whole.subarray(0, NONCE_BYTES))
    .setAAD(bytesOf(additionalData))
    .setAuthTag(whole.subarray(-TAG_BYTES));
  return given(
    Buffer.concat([decipher.update(whole.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]),
    output,
  );
}
