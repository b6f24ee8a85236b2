// Jest lays nothing out, so each test says where the view is. The events are shaped as the phones send them.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Dialog } from '@/components/common/Dialog';
import { Screen } from '@/components/common/Screen';

const WINDOW = 844;
const KEYBOARD = 310;
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const show = (ui) => render(<SafeAreaInsetsContext value={INSETS}>{ui}</SafeAreaInsetsContext>);
const form = <Screen variant="plain">{null}</Screen>;
const dialog = (
  <Dialog title="Rename" onClose={() => {}}>
    {null}
  </Dialog>
);
const padded = () => screen.getByTestId('above-keyboard');

function placeAt(top, bottom = WINDOW) {
  View.prototype.measure.mockImplementation((give) => give(0, 0, 390, bottom - top, 0, top));
  fireEvent(padded(), 'layout');
}

function send(change, screenY, height) {
  for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    act(() => DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates: { screenY, height } }));
  }
}
const openKeyboard = () => send('Show', WINDOW - KEYBOARD, KEYBOARD);
// Android gives the height between its bars as the top of a closed keyboard.
const closeKeyboard = () =>
  send('Hide', Platform.OS === 'ios' ? WINDOW : WINDOW - INSETS.top - INSETS.bottom, 0);

afterEach(closeKeyboard);

test.each([0, 77, 150])(
  'under %i points of strips, a screen ends at the keyboard, and no gap stays',
  (top) => {
    show(form);
    placeAt(top);
    openKeyboard();
    expect(padded()).toHaveStyle({ paddingBottom: 276 });
    closeKeyboard();
    expect(padded()).toHaveStyle({ paddingBottom: 0 });
  },
);

test('a screen that opens, or moves, while the keyboard is up keeps clear of it', () => {
  openKeyboard();
  show(form);
  placeAt(0);
  expect(padded()).toHaveStyle({ paddingBottom: 276 });
  placeAt(77);
  expect(padded()).toHaveStyle({ paddingBottom: 276 });
  placeAt(77, WINDOW - 80);
  expect(padded()).toHaveStyle({ paddingBottom: 196 });
});

test('a dialog keeps clear of the keyboard, and returns to the middle', () => {
  show(dialog);
  placeAt(INSETS.top);
  openKeyboard();
  expect(padded()).toHaveStyle({ paddingBottom: KEYBOARD });
  closeKeyboard();
  expect(padded()).toHaveStyle({ paddingBottom: 0 });
});

test('a dialog turns with the phone', () => {
  show(dialog);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(
    expect.arrayContaining(['portrait', 'landscape']),
  );
});
