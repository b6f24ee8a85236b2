import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Asset } from 'expo-asset';
import { fireEvent, screen } from 'expo-router/testing-library';
import { gatherNotices } from '../../../metro/licenceNotices';
import { disk } from '../doubles/fileSystem';
import { launchSignedIn } from './app';

jest.mock('@/data/api', () => require('./server'));
jest.mock('../../../generated/notices.txt', () => 1, { virtual: true });

const NOTICES = 'file:///cache/notices.txt';
beforeEach(
  () =>
    void jest
      .spyOn(Asset, 'fromModule')
      .mockReturnValue({ downloadAsync: async () => ({ localUri: NOTICES }) }),
);

const installed = (file) => readFileSync(path.join(__dirname, '../../../../node_modules', file), 'utf8');
const words = (text) => text.replace(/-{5,}/g, '').trim().split(/\s+/).join(' ');
const shown = (start) => words(screen.getByText(start).props.children);

test('the fonts’ licences are given word for word, and the medicine data’s by its address', async () => {
  await launchSignedIn('/settings/credits');
  await screen.findByText('Ionicons');
  expect(shown(/^Copyright 2020 The Inter/)).toBe(words(installed('@expo-google-fonts/inter/LICENSE_FONT')));
  const [mitTerms] = installed('@expo/vector-icons/LICENSE').match(/Permission is hereby.*/s);
  expect(shown(/^Copyright \(c\) 2015-present Ionic/)).toContain(words(mitTerms));
  expect(screen.getByText(/creativecommons\.org\/licenses\/by-sa\/3\.0/)).toBeOnTheScreen();
});

test('the libraries’ holders and terms are shown, and a failed read can be tried again', async () => {
  await launchSignedIn('/settings/credits');
  await screen.findByText('The libraries’ licences could not be opened.');
  disk.set(NOTICES, Buffer.from(JSON.stringify(gatherNotices())));
  fireEvent.press(screen.getByText('Try again'));
  const [, copyright, terms] = installed('zustand/LICENSE').match(/(Copyright.*?)\n(.*)/s);
  await screen.findByText(`zustand ${copyright}`);
  expect(screen.getAllByText(words(terms))).not.toEqual([]);
  expect(screen.getByText(/workbox-precaching/)).toBeOnTheScreen();
  expect(screen.queryByText(/fastify|babel-jest/)).toBeNull();
});
