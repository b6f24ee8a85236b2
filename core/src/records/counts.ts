export interface Count {
  value: number;
  /** The lab gave only a limit, and the count lies under it. */
  below?: boolean;
}

/** `25`, or `<5` */
export function formatCount({ value, below }: Count): string {
  return `${below ? '<' : ''}${value}`;
}

/** Lowest first. `<5` comes before 5, and after the exact counts under 5. */
export function compareCounts(a: Count, b: Count): number {
  return a.value - b.value || Number(!!b.below) - Number(!!a.below);
}
