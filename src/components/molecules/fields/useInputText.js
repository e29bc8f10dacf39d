import { useState } from 'react';

/**
 * Returns the `[text, changeText]` of an input that follows `value`. In a portal, `value` arrives
 * one commit after the keystroke. React Native would write the previous text back in between,
 * which moves the caret and restarts the keyboard's word composition.
 */
export function useInputText(value, onChange) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(newText) {
    setText(newText);
    onChange(newText);
  }

  return [text, changeText];
}
