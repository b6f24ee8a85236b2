import { act, fireEvent, render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashScreen } from '@/components/common/CrashScreen';
import { RiseIn } from '@/components/diary/entries/RiseIn';

test('the Add menu’s entrance ends fully shown', async () => {
  jest.useFakeTimers();
  const view = render(
    <RiseIn testID="rising" step={7}>
      <Text>Bleed</Text>
    </RiseIn>,
  );
  expect(view.getByTestId('rising').props.jestAnimatedStyle.value.opacity).toBe(0);
  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(view.getByTestId('rising').props.jestAnimatedStyle.value.opacity).toBe(1);
});

test('the crash screen needs no provider, and offers another try', async () => {
  const retry = jest.fn();
  const view = render(<CrashScreen error={new Error('Broken')} retry={retry} />);
  fireEvent.press(await view.findByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalledTimes(1);
});
