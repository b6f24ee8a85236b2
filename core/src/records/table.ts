// Every record type, declared once. Routes, storage, sync, export and deletion are driven from this table.
import type * as z from './zod';
import { daysOfPartialDate, firstDayOf, type DayRange } from '../time';
import {
  activitySchema,
  appointmentSchema,
  bleedSchema,
  bruiseSchema,
  petechiaeSchema,
  plateletSchema,
  shareExportSchema,
  wellbeingSchema,
} from './entries';
import { eventSchema, pastTreatmentSchema } from './history';
import { doseSchema, planSchema } from './treatmentRules';

interface RecordType {
  /** A function, so that the app can draw its first screen before any schema is built. */
  schema(): z.ZodMiniType;
  /** The instant, day or partial date that dates a record. */
  datedBy: string;
  /** Its `date` and any `endDate` are partial dates, and it belongs to every range that it overlaps. */
  spans?: true;
  /** With `date` there is one record a day, and the date is its id. */
  addressedBy: 'id' | 'date';
  /** A thing that happened cannot be dated in the future. */
  happened: boolean;
  /** An entry has a form, a place in the Add menu (in this table's order) and a row in the Diary. */
  isEntry: boolean;
  one: string;
  many: string;
}

// prettier-ignore
export const RECORD_TYPES = {
  platelets:    { schema: () => plateletSchema,    datedBy: 'takenAt',    addressedBy: 'id',   happened: true,  isEntry: true,  one: 'platelet count',       many: 'platelet counts' },
  bruises:      { schema: () => bruiseSchema,      datedBy: 'occurredAt', addressedBy: 'id',   happened: true,  isEntry: true,  one: 'bruise entry',         many: 'bruise entries' },
  petechiae:    { schema: () => petechiaeSchema,   datedBy: 'occurredAt', addressedBy: 'id',   happened: true,  isEntry: true,  one: 'petechiae entry',      many: 'petechiae entries' },
  bleeds:       { schema: () => bleedSchema,       datedBy: 'occurredAt', addressedBy: 'id',   happened: true,  isEntry: true,  one: 'bleed',                many: 'bleeds' },
  wellbeing:    { schema: () => wellbeingSchema,   datedBy: 'date',       addressedBy: 'date', happened: true,  isEntry: true,  one: 'fatigue & mood entry', many: 'fatigue & mood entries' },
  plans:        { schema: () => planSchema,        datedBy: 'startDate',  addressedBy: 'id',   happened: false, isEntry: false, one: 'treatment plan',       many: 'treatment plans' },
  doses:        { schema: () => doseSchema,        datedBy: 'at',         addressedBy: 'id',   happened: true,  isEntry: true,  one: 'dose log',             many: 'dose logs' },
  appointments: { schema: () => appointmentSchema, datedBy: 'at',         addressedBy: 'id',   happened: false, isEntry: true,  one: 'appointment',          many: 'appointments' },
  events:       { schema: () => eventSchema,       datedBy: 'date',       addressedBy: 'id',   happened: true,  isEntry: true,  one: 'event',                many: 'events', spans: true },
  pastTreatments: { schema: () => pastTreatmentSchema, datedBy: 'date',   addressedBy: 'id',   happened: true,  isEntry: false, one: 'past treatment',       many: 'past treatments', spans: true },
  activity:     { schema: () => activitySchema,    datedBy: 'date',       addressedBy: 'date', happened: true,  isEntry: false, one: 'activity day',         many: 'activity days' },
  exports:      { schema: () => shareExportSchema, datedBy: 'createdAt',  addressedBy: 'id',   happened: false, isEntry: false, one: 'shared summary',       many: 'shared summaries' },
} as const satisfies Record<string, RecordType>;

export type Collection = keyof typeof RECORD_TYPES;
export const COLLECTIONS = Object.keys(RECORD_TYPES) as Collection[];

/** When each part of a record last changed, in milliseconds. `rest` stands for the parts not named. */
export type ChangeTimes = Record<string, number>;

export interface Stamps {
  id: string;
  /** When the record was first saved, on whichever device. */
  createdAt: string;
  updatedAt: string;
  /** Absent while every part dates from `updatedAt`. */
  changedAt?: ChangeTimes;
  /** The account's change counter at the last write; 0 until the server has the record. */
  version: number;
}

/** What a deletion leaves. */
export interface Tombstone {
  id: string;
  deleted: true;
  updatedAt: string;
  version: number;
}

type FieldsByCollection = { [C in Collection]: z.output<ReturnType<(typeof RECORD_TYPES)[C]['schema']>> };

export type FieldsOf<C extends Collection> = FieldsByCollection[C];
export type RecordOf<C extends Collection = Collection> = FieldsOf<C> & Stamps;

/** Every record of every type. */
export type RecordsByCollection = { [C in Collection]: RecordOf<C>[] };

export function isTombstone(answer: object): answer is Tombstone {
  return 'deleted' in answer;
}

/** The instant, day or partial date that dates the record. */
export function whenOf(collection: Collection, record: object): string {
  return (record as Record<string, string>)[RECORD_TYPES[collection].datedBy] ?? '';
}

/** For filing and ordering. Of a month or a year it is the first day, so show `formatWhen` instead. */
export function recordDay(collection: Collection, record: object): string {
  return firstDayOf(whenOf(collection, record));
}

export function spansDays(collection: Collection): boolean {
  return 'spans' in RECORD_TYPES[collection];
}

/** The record belongs to every range that holds one of these days. */
export function recordDays(collection: Collection, record: object): DayRange {
  const from = recordDay(collection, record);
  if (!spansDays(collection)) return { from, to: from };
  const { date, endDate = date } = record as { date: string; endDate?: string };
  return { from, to: daysOfPartialDate(endDate).to };
}
