// Reads the full export's JSON, of this format or an earlier one.
import { ensureString } from 'ensure-string';
import { EXPORT_FORMAT, EXPORT_FORMAT_VERSION } from '../export/everything';
import { toRevision, type Revision, type Target } from '../merge';
import {
  checkProfile,
  checkRecord,
  checkWith,
  COLLECTIONS,
  field,
  PLATELET_UNIT,
  presentAnywhere,
  RECORD_TYPES,
  recordDay,
  type Checked,
  type Collection,
  type Present,
} from '../records';
import { countOf, isInstant } from '../time';
import { completeTextDecoder } from './files/textDecoder';
import { UnreadableFileError, type ReadingOptions } from './types';

export const MOST_EXPORT_BYTES = 50_000_000;
const RECORDS_A_STEP = 5000;

export interface FileRecord extends Revision {
  collection: Collection;
  id: string;
  fields: object;
  /** From 1, in its collection's list. */
  place: number;
}

export interface LeftOut {
  what: string;
  message: string;
}

export interface DiaryFile {
  exportedAt: string;
  /** The address of the account that it came from. */
  email?: string;
  /** Why it may lack something. */
  caveat?: string;
  profile?: object;
  /** Plans come before their logs. */
  records: FileRecord[];
  leftOut: LeftOut[];
  /** Fields that a later release added, which this one cannot keep. */
  unknownFields: string[];
}

type Json = Record<string, unknown>;

const NOT_AN_EXPORT =
  'This is not a full export of this diary. Choose the file that “Export JSON” made. For a spreadsheet or a CSV, use “Import counts”.';

const stampsSchema = field.group('A record', {
  createdAt: field.instant('createdAt'),
  updatedAt: field.instant('updatedAt'),
});
const idSchema = field.uuid('id');

function isObject(value: unknown): value is Json {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function textOrNothing(value: unknown): string | undefined {
  return typeof value === 'string' ? value.slice(0, 300) : undefined;
}

export function leaveOut(
  { collection, place }: Pick<FileRecord, 'collection' | 'place'>,
  message: string,
): LeftOut {
  return { what: `Number ${place} of the ${RECORD_TYPES[collection].many}`, message };
}

function damaged(cause: string): UnreadableFileError {
  return new UnreadableFileError(`This export is damaged: ${cause}. Export it again, or use another copy.`);
}

function parse(bytes: Uint8Array): unknown {
  if (bytes.length > MOST_EXPORT_BYTES)
    throw new UnreadableFileError(
      `This file is too large. The limit is ${MOST_EXPORT_BYTES / 1_000_000} MB.`,
    );
  completeTextDecoder();
  const text = ensureString(bytes);
  try {
    return JSON.parse(text);
  } catch {
    throw text.includes(EXPORT_FORMAT)
      ? damaged('it is cut short, or is no longer valid JSON')
      : new UnreadableFileError(NOT_AN_EXPORT);
  }
}

function openExport(bytes: Uint8Array): Json & { exportedAt: string; records: Json } {
  const file = parse(bytes);
  if (!isObject(file) || file.format !== EXPORT_FORMAT) throw new UnreadableFileError(NOT_AN_EXPORT);
  const { formatVersion, exportedAt, records } = file;
  if (typeof formatVersion === 'number' && formatVersion > EXPORT_FORMAT_VERSION)
    throw new UnreadableFileError(
      'This export was made by a newer version of the app. Update the app, then try again.',
    );
  if (typeof formatVersion !== 'number') throw damaged('its formatVersion is not a number');
  if (typeof exportedAt !== 'string' || !isInstant(exportedAt))
    throw damaged('its exportedAt is not written like 2027-04-10T09:30:00+01:00');
  if (!isObject(records)) throw damaged('its records are missing');
  if (file.plateletUnit !== PLATELET_UNIT)
    throw new UnreadableFileError(
      `This export has been altered: its counts are not in ${PLATELET_UNIT}. Use the file as it was exported.`,
    );
  return { ...file, exportedAt, records };
}

function readRecord(
  collection: Collection,
  given: unknown,
  place: number,
  present: Present,
): Checked<FileRecord> {
  const fields = checkRecord(collection, given, present);
  if (!fields.ok) return fields;
  const stamps = checkWith(stampsSchema, given);
  if (!stamps.ok) return stamps;
  const id: Checked<string> =
    RECORD_TYPES[collection].addressedBy === 'date'
      ? { ok: true, value: recordDay(collection, fields.value) }
      : checkWith(idSchema, (given as Json).id);
  if (!id.ok) return id;
  return { ok: true, value: { collection, id: id.value, place, fields: fields.value, ...stamps.value } };
}

/** Rejects with an `UnreadableFileError` if the whole file is of no use. A bad record is left out alone. */
export async function readDiaryFile(
  bytes: Uint8Array,
  now: Date,
  onProgress?: ReadingOptions['onProgress'],
): Promise<DiaryFile> {
  const { exportedAt, caveat, profile: givenProfile, records: lists } = openExport(bytes);
  const present = presentAnywhere(now);
  const records = new Map<string, FileRecord>();
  const leftOut: LeftOut[] = [];
  const unknownFields = new Set<string>();

  function noteUnknownFields(target: Target, given: object, kept: object): void {
    for (const [name, value] of Object.entries(toRevision(target, given).fields ?? {}))
      if (!(name in kept) && value && (!Array.isArray(value) || value.length > 0)) unknownFields.add(name);
  }

  for (const [what, list] of Object.entries(lists)) {
    if (!Array.isArray(list)) leftOut.push({ what, message: 'This is not a list of records.' });
    else if (list.length > 0 && !COLLECTIONS.includes(what as Collection))
      leftOut.push({
        what,
        message: `${countOf(list.length, 'record')} of a kind that needs a newer version of the app.`,
      });
  }

  const entries = COLLECTIONS.flatMap((collection) => {
    const list = lists[collection];
    return Array.isArray(list)
      ? list.map((given: unknown, at) => ({ collection, given, place: at + 1 }))
      : [];
  });
  for (const [at, entry] of entries.entries()) {
    if (at > 0 && at % RECORDS_A_STEP === 0) await onProgress?.(at / entries.length);
    const read = readRecord(entry.collection, entry.given, entry.place, present);
    if (!read.ok) {
      leftOut.push(leaveOut(entry, read.message));
      continue;
    }
    const record = read.value;
    noteUnknownFields(record.collection, entry.given as Json, record.fields);
    const address = `${record.collection}/${record.id}`;
    const twin = records.get(address);
    const isLater = !twin || Date.parse(record.updatedAt) > Date.parse(twin.updatedAt);
    if (isLater) records.set(address, record);
    if (twin) leftOut.push(leaveOut(isLater ? twin : record, 'The file has this record twice.'));
  }

  const profile = checkProfile(givenProfile, present);
  if (profile.ok) noteUnknownFields('profile', givenProfile as Json, profile.value);
  else leftOut.push({ what: 'The profile', message: profile.message });

  return {
    exportedAt,
    email: isObject(givenProfile) ? textOrNothing(givenProfile.email) : undefined,
    caveat: textOrNothing(caveat),
    profile: profile.ok ? profile.value : undefined,
    records: [...records.values()],
    leftOut,
    unknownFields: [...unknownFields],
  };
}
