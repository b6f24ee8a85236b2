import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DeletionProgress } from '@/components/account/deletion/DeletionProgress';
import { useAccount } from '@/stores/account';

const INSETS = { top: 47, left: 0, right: 0, bottom: 34 };

const paddingsBelow = (element) =>
  element ? [StyleSheet.flatten(element.props.style)?.paddingBottom, ...paddingsBelow(element.parent)] : [];

test.each([
  ['Retry', true],
  ['Check again', false],
])('%s is clear of the home bar, with no tab bar below it', async (label, deletionTyped) => {
  useAccount.setState({ phase: 'deleting', problem: 'No answer.', deletionTyped });
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <DeletionProgress />
    </SafeAreaInsetsContext>,
  );
  expect(paddingsBelow(screen.getByText(label))).toContain(INSETS.bottom);
});
