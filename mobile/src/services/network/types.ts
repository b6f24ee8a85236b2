export interface NetworkService {
  /** Only a cue to try again: a request is never held back on the strength of it. */
  onChange(listener: () => void): void;
}
