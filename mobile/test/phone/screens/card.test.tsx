import { act, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { saveProfile } from '@/stores/diary';
import { disk } from '../doubles/fileSystem';
import { sharing } from '../doubles/outgoing';
import { launchSignedIn, press } from './app';

jest.mock('@/data/api', () => require('./server'));

test('the card calls a contact, says when it cannot, and reaches the share sheet', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No dialler'));
  await launchSignedIn();
  await act(() => saveProfile({ careTeam: { phone: 'Ward 3: 020 7946 0321 #1' } }));
  await press(/Medical card/);
  await press('Call 020 7946 0321, Care team');
  expect(openURL).toHaveBeenCalledWith('tel:02079460321');
  expect(await screen.findByText('No call was made to 020 7946 0321.')).toBeOnTheScreen();

  await press('Print or share');
  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalled());
  expect(String(disk.get(sharing.shareAsync.mock.lastCall[0]))).toContain('Ward 3: 020 7946 0321 #1');
});
