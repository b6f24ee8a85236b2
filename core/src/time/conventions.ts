/** How the reader's device writes times and dates. Only wording follows it, never what is stored or sent. */
export interface Conventions {
  hour12: boolean;
  monthFirst: boolean;
  /** 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

/** What the server and exported files use, wherever they are. */
const STANDARD_CONVENTIONS: Conventions = { hour12: false, monthFirst: false, firstWeekday: 1 };

let current = STANDARD_CONVENTIONS;

export function conventions(): Conventions {
  return current;
}

export function setConventions(next: Conventions): void {
  current = next;
}

/** Words that must be the same on every device. */
export function inStandardWording<Words extends string | undefined>(write: () => Words): Words {
  const before = current;
  current = STANDARD_CONVENTIONS;
  try {
    return write();
  } finally {
    current = before;
  }
}

/** The weekdays as a calendar's columns run. */
export function weekdaysInOrder(): number[] {
  return Array.from({ length: 7 }, (_, column) => ((current.firstWeekday - 1 + column) % 7) + 1);
}
