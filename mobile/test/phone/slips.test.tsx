import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '@/components/common/Button';
import { SwitchRow } from '@/components/common/SwitchRow';

let timestamp = 0;
let pressed;

const touchAfter = (gapMs, pageX = 100) => ({
  nativeEvent: { pageX, pageY: 300, timestamp: (timestamp += gapMs) },
});
const tap = (name, event?) => fireEvent.press(screen.getByRole('button', { name }), event);
const controls = (first = 'Ask') => (
  <>
    <Button label={first} onPress={() => pressed.push(first)} />
    <Button label="Remove" onPress={() => pressed.push('Remove')} />
    <SwitchRow title="Reminders" value={false} onChange={() => pressed.push('Reminders')} />
  </>
);

beforeEach(() => {
  pressed = [];
  render(controls());
  tap('Ask', touchAfter(5000));
});

test('a second and third tap do not press what took the first control’s place, and a later one does', () => {
  tap('Remove', touchAfter(250, 110));
  tap('Remove', touchAfter(250));
  expect(pressed).toEqual(['Ask']);
  tap('Remove', touchAfter(400));
  expect(pressed).toEqual(['Ask', 'Remove']);
});

test('quick taps count on the same control, on a neighbour, and from a screen reader', () => {
  tap('Ask', touchAfter(130));
  tap('Remove', touchAfter(130, 144));
  tap('Ask');
  expect(pressed).toEqual(['Ask', 'Ask', 'Remove', 'Ask']);
});

test('a button that changes its label is another control', () => {
  screen.rerender(controls('Undo'));
  tap('Undo', touchAfter(130));
  expect(pressed).toEqual(['Ask']);
});

test('a switch ignores the second tap too', () => {
  for (const gapMs of [130, 1000]) {
    const [frame] = screen.UNSAFE_root.findAll(({ props }) => props?.onStartShouldSetResponderCapture);
    frame.props.onStartShouldSetResponderCapture(touchAfter(gapMs));
    fireEvent(screen.getByLabelText('Reminders'), 'valueChange', true);
  }
  expect(pressed).toEqual(['Ask', 'Reminders']);
});
