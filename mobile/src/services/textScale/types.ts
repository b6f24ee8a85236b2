export interface TextScaleService {
  /** The user's text size: 1 is normal, and 2 is 200%. */
  read: () => number;
  subscribe: (onChange: () => void) => () => void;
}
