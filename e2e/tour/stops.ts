// Every screen and dialog, with how to reach it.
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { choose, chooseFile, field, press } from '../steps';
import { expect, readStorage } from '../support';
import type { ExampleDiary } from './exampleDiary';

type Step = (page: Page) => Promise<unknown>;
export type Stop = [name: string, path: string, ...steps: Step[]];

const tap =
  (name: string | RegExp): Step =>
  (page) =>
    press(page, name);
const pick =
  (name: string): Step =>
  (page) =>
    choose(page, name);
const type =
  (name: string, text: string): Step =>
  (page) =>
    field(page, name).fill(text);
const dialog: Step = (page) => page.getByRole('dialog').waitFor();
const alert: Step = (page) => page.getByRole('alert').first().waitFor();
const text =
  (words: string | RegExp): Step =>
  (page) =>
    page.getByText(words).first().waitFor();

const reopen: Step = async (page) => {
  await expect
    .poll(async () => Object.keys((await readStorage(page)).indexed).join())
    .toContain('drafts/log/bruise');
  await page.reload();
};

const file =
  (content: string | Buffer): Step =>
  (page) =>
    chooseFile(page, 'platelet counts from the hospital.txt', content);

const COUNTS = 'Date,Platelets (10^9/L)\n2021-05-03,<5\n2021-05-10,clotted\n2021-06-01,1200';
const EXPORT = readFileSync('mobile/test/data/fixtures/export-format-1.json');

export const SIGNED_OUT: Stop[] = [
  ['Welcome', '/welcome', tap('Send code'), alert],
  [
    'Code',
    '/welcome',
    type('Email', 'a.rather.long.address.for.a.narrow.phone@example.org'),
    tap('Send code'),
    text(/^Sent to/),
  ],
  ['Privacy', '/privacy'],
  ['Deletion page', '/delete-account'],
];

export const ONBOARDING: Stop[] = [
  ['Onboarding', '/onboarding'],
  ['First Today', '/onboarding', tap('Start my diary'), text('No count yet')],
];

export const EMPTY_DIARY: Stop[] = [
  ['Empty Today', '/'],
  ['Half a check-in', '/check-in', pick('Fatigue: 4'), text('Choose one to save.')],
  ['Empty Diary', '/diary'],
  ['Empty Treatments', '/treatments'],
  ['Empty Trends', '/trends'],
  ['Empty Appointments', '/visits'],
  ['Nothing unsynced', '/not-synced'],
  ['Nothing to check', '/conflicts'],
];

export function fullDiaryStops({ planId, longNameId, doseLink, countLink }: ExampleDiary): Stop[] {
  const plan = `/treatments/${planId}`;
  const medicine = [type('Medicine', 'romi'), tap(/^Romiplostim/)];
  // prettier-ignore
  return [
    ['Today', '/'],
    ['Earlier doses', '/', tap(/^(Yesterday|Past week): /)],
    ['Check-in', '/check-in'],
    ['Add menu', '/', tap('Add'), dialog],
    ['Dose not taken', '/', tap(/^Missed or skipped/), dialog],
    ['Doses of one time', '/doses?time=08:00', text('Mark all taken')],
    ['Time taken', '/doses?time=08:00', tap(/^Another time/)],
    ['Diary', '/diary'],
    ['Diary with what is ahead', '/diary', tap(/appointments? ahead/), text('Clinic 4')],
    ['Go to a month', '/diary', tap('Go to a month'), dialog],
    ['An earlier month', '/diary', tap('Go to a month'), tap('April 2024'), text('Few petechiae')],
    ['Search', '/search'],
    ['Search results', '/search', type('Search for', 'promacta'), text(/entries and 1 treatment/)],
    ['Search with no results', '/search', type('Search for', 'zebra'), text('Nothing found')],
    ['Appointments', '/visits'],
    ['Platelet count', '/log/platelets', type('Platelet count', '25,000'), tap('Save'), alert],
    ['High count', '/log/platelets', type('Platelet count', '1500'), tap('Save'), dialog],
    ['Run of counts', '/log/platelets', type('Platelet count', '<5'), tap('Save and add another'), text(/1 so far/), type('Platelet count', '1000')],
    ['Delete an entry', countLink, tap('Delete'), dialog],
    ['Bruise', '/log/bruise', pick('Medium')],
    ['Restored draft', '/log/bruise', pick('Large'), reopen, text('Draft restored')],
    ['Petechiae', '/log/petechiae'],
    ['Discard changes', '/log/petechiae', pick('Few'), tap('Back'), dialog],
    ['Bleed', '/log/bleed', pick('Severe'), pick('Nose')],
    ['Fatigue and mood', '/log/wellbeing', tap('More fatigue'), pick('Good')],
    ['Appointment', '/log/appointment', (page) => page.getByRole('switch', { name: 'Repeat weekly' }).click()],
    ['Calendar alarm', '/visits', tap(/Lab draw/), tap('Add to calendar'), dialog],
    ['Event', '/log/event', pick('Hospital stay')],
    ['New dose', '/log/dose'],
    ['Logged dose', doseLink],
    ['Treatments', '/treatments'],
    ['Medicine search', '/treatments/new'],
    ['New treatment', '/treatments/new', ...medicine, tap('More schedule options')],
    ['Past treatment', '/treatments/past', ...medicine],
    ['Treatment', plan],
    ['Treatment with a long name', `/treatments/${longNameId}`],
    ['Delete a long name', `/treatments/${longNameId}`, tap('Delete treatment'), dialog],
    ['Search for a long name', '/treatments/new', type('Medicine', 'methyl'), text('Methylprednisolone')],
    ['Treatment notes', `/treatments/notes?id=${planId}`],
    ['Fill in days', `/treatments/fill?id=${planId}`],
    ['Kind of edit', plan, tap('Edit'), dialog],
    ['End a treatment', plan, tap('End'), dialog],
    ['Delete a treatment', plan, tap('Delete treatment'), dialog],
    ['Change a treatment', `/treatments/edit?id=${planId}`],
    ['Pause a treatment', `/treatments/dates?id=${planId}&action=pause`],
    ['Trends', '/trends'],
    ['Whole course', '/trends', pick('All'), tap('Scale and medicines')],
    ['Chart as a table', '/trends', tap('View as table: Platelets')],
    ['Share summary', '/share'],
    ['Summary for a visit', '/', tap('Prepare for this visit'), text(/haematology visit/)],
    ['Medical card', '/card'],
    ['Settings', '/settings'],
    ['Sign out', '/settings', tap(/^Sign out(?! other)/), dialog],
    ['Sign out other devices', '/settings', tap(/^Sign out other/), dialog],
    ['Install', '/settings', tap(/^(Add to Home Screen|Install the diary)/), dialog],
    ['Email address', '/settings/email'],
    ['Profile', '/settings/profile'],
    ['Your history', '/history'],
    ['Import counts', '/import/counts'],
    ['Which columns', '/import/counts', file('When,A,B\n2021-04-03,7,25'), text('Date column')],
    ['Which date order', '/import/counts', file('Date,Platelets\n03/04/2021,25'), text('Day first')],
    ['Which unit', '/import/counts', file('Date,Platelets\n2021-04-03,1200'), text('Which unit')],
    ['Counts to import', '/import/counts', file(COUNTS), text('1 row left out')],
    ['High counts to import', '/import/counts', file(COUNTS), tap('Import 2 counts'), dialog],
    ['Import a full export', '/import/diary'],
    ['An export to import', '/import/diary', file(EXPORT), text('To add')],
    ['Problem log', '/problem-log'],
    ['Credits', '/settings/credits'],
    ['Delete my data', '/settings/delete'],
    ['Confirm deletion', '/settings/delete', tap('Delete my data'), dialog],
    ['Not found', '/nowhere'],
  ];
}

/** For a server that refuses counts, and then fails to delete the account. */
// prettier-ignore
export const TROUBLE: Stop[] = [
  ['Refused entry', '/log/platelets', type('Platelet count', '9'), tap('Save'), text(/did not sync/)],
  ['Not synced', '/not-synced', alert],
  ['Offline', '/', (page) => page.context().setOffline(true), tap(/^Sync now/), text(/^Offline/)],
  ['Problem log with entries', '/problem-log'],
  ['Deletion not finished', '/settings/delete', tap('Delete my data'), type('Type DELETE to confirm', 'DELETE'), tap('Delete everything'), text('Deletion not finished')],
];
