import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from 'expo-router/testing-library';
import { launchSignedIn } from './app';

jest.mock('@/data/api', () => require('./server'));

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
