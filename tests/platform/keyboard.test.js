import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useInputText } from '../../src/components/molecules/fields/useInputText';
import SheetScrollView from '../../src/components/molecules/SheetScrollView';
import { showSnackbar } from '../../src/stores/feedbackStore';
import { fillField, pressControl, renderApp } from '../support/app';

const KEYBOARD_HEIGHT = 300;

describe("an input's text", () => {
  function renderInputText() {
    return renderHook((value) => useInputText(value, jest.fn()), { initialProps: 'Va' });
  }

  test("changes before the form's value does", () => {
    const { result } = renderInputText();
    const [, changeText] = result.current;

    act(() => changeText('Van'));

    expect(result.current[0]).toBe('Van');
  });

  test('follows a value that the form sets', () => {
    const { result, rerender } = renderInputText();

    rerender('Main');

    expect(result.current[0]).toBe('Main');
  });
});

test.each([
  { inputTop: 400, expectedCalls: [[{ y: 274 }]] },
  { inputTop: 20, expectedCalls: [] },
])(
  'a 200 pt sheet shows its focused input at $inputTop pt',
  async ({ inputTop, expectedCalls }) => {
    await renderApp({ route: 'Warehouses' });
    await pressControl('New warehouse');
    await screen.findByLabelText('Name');
    const scrollView = screen.UNSAFE_getByType(SheetScrollView).findByType(ScrollView);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_content, onLayout) => onLayout(0, inputTop, 300, 50),
    });
    scrollView.instance.scrollTo.mockClear();

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));

    expect(scrollView.instance.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);

test('a confirmation dismisses the keyboard', async () => {
  await renderApp({ route: 'CustomerEditor' });
  await fillField('Phone', '600');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('Close');

  await screen.findByText('Discard your changes?');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a snackbar shows above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: true, height: KEYBOARD_HEIGHT }),
  );
  await renderApp();

  act(() => showSnackbar('Saved'));

  const { wrapperStyle } = screen.UNSAFE_getByType(Snackbar).props;
  expect(StyleSheet.flatten(wrapperStyle).bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
