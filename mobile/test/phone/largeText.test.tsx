import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '@/components/common/Text';
import { textSize } from '@/constants/fonts';
import { TextScaleContext } from '@/hooks/textScale';

const at = (scale: number, words: string) => (
  <TextScaleContext value={{ scale, isCrowded: scale > 1 }}>
    <Text testID="text">{words}</Text>
  </TextScaleContext>
);
const text = () => screen.getByTestId('text');
// Both phones give each line with the space that ends it.
const layOut = (...lines: string[]) =>
  fireEvent(text(), 'textLayout', { nativeEvent: { lines: lines.map((line) => ({ text: line })) } });

test('text of normal size is never measured', async () => {
  await render(at(1, 'Hydrochlorothiazide'));
  expect(text().props.onTextLayout).toBeUndefined();
});

test('a split word is set smaller, down to a limit, and the next text grows again', async () => {
  await render(at(2, 'Hydrochlorothiazide'));
  await layOut('Hydrochlorothia', 'zide');
  expect(text()).toHaveStyle({ fontSize: 32 * (15 / 19) });
  expect(text().props.allowFontScaling).toBe(false);
  await layOut('Hydro', 'chlorothiazide');
  expect(text()).toHaveStyle({ fontSize: 12.8 });
  await screen.rerender(at(2, 'Iron'));
  expect(text().props.allowFontScaling).toBe(true);
});

test.each([
  ['Platelet ', 'count'],
  ['Anti-', 'D'],
  ['First\n', 'Second'],
  ['血小板', '减少'],
])('%j and %j may be on two lines', async (first, second) => {
  await render(at(2, first + second));
  await layOut(first, second);
  expect(text().props.allowFontScaling).toBe(true);
});

test('an amount stays with its unit', async () => {
  await render(at(2, '12.5 mg at 8:00 PM, 2 gums'));
  expect(text().children).toEqual(['12.5\u00A0mg at 8:00\u00A0PM, 2 gums']);
});

test('a box that holds text grows with it', () => {
  // React Native's test device has 200% text.
  expect(textSize(110)).toBe(220);
});
