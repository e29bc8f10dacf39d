import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Holds a search field's `text`, and `q`, the list filter that follows it after a pause. */
export function useSearch() {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  const updateDebouncedText = useMemo(() => debounce(setDebouncedText, DEBOUNCE_MS), []);
  useEffect(() => updateDebouncedText.cancel, [updateDebouncedText]);

  function changeText(newText) {
    setText(newText);
    updateDebouncedText(newText);
    if (!newText) updateDebouncedText.flush();
  }

  return { text, q: debouncedText.trim() || undefined, changeText };
}
