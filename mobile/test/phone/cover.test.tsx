import { act, render, screen, within } from '@testing-library/react-native';
import { AppState, Modal, TextInput, View } from 'react-native';
import { Dialog } from '@/components/common/Dialog';
import { SwitcherCover } from '@/components/common/SwitcherCover';

const app = (isDialogOpen) => (
  <View>
    {isDialogOpen && (
      <Dialog title="Platelet count" onClose={() => {}}>
        <TextInput testID="typed" />
      </Dialog>
    )}
    <SwitcherCover />
  </View>
);

const become = (state) =>
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
/** In the order of drawing. */
const layersOfDialog = () =>
  within(screen.UNSAFE_getByType(Modal))
    .getAllByTestId(/typed|switcher-cover/)
    .map(({ props }) => props.testID);

beforeEach(() => AppState.addEventListener.mockClear());

test.each(['inactive', 'background'])(
  'an open dialog is covered while the app is %s, and stays open',
  (state) => {
    render(app(true));
    const input = screen.getByTestId('typed');
    become(state);
    expect(layersOfDialog()).toEqual(['typed', 'switcher-cover']);
    become('active');
    expect(layersOfDialog()).toEqual(['typed']);
    expect(screen.getByTestId('typed') === input).toBe(true);
  },
);

test('a dialog that opens while the app is away is covered from the start', () => {
  render(app(false));
  become('background');
  screen.rerender(app(true));
  expect(layersOfDialog()).toEqual(['typed', 'switcher-cover']);
});
