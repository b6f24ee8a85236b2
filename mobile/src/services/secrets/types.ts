/** One small value, kept in the safest place that the platform has. */
export interface SecretStore {
  /** Rejects while the phone is locked, which does not mean that the secret is gone. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
