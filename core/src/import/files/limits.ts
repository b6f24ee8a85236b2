import { UnreadableFileError } from '../types';

const MB = 1_000_000;

export const MOST_FILE_BYTES = 10 * MB;
export const UNPACKED_LIMIT = 30 * MB;
export const CELL_LIMIT = 5_000_000;
export const ROW_LIMIT = 100_000;

const LIMITS = {
  file: `is larger than ${MOST_FILE_BYTES / MB} MB`,
  unpacked: `is larger than ${UNPACKED_LIMIT / MB} MB once unpacked`,
  cells: `spans more than ${CELL_LIMIT / MB} million cells`,
  rows: `has more than ${ROW_LIMIT / 1000},000 rows`,
};

export function tooLarge(limit: keyof typeof LIMITS): UnreadableFileError {
  return new UnreadableFileError(
    `This file is too large: it ${LIMITS[limit]}. Copy the dates and counts into a new sheet and import that.`,
  );
}
