import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../atoms/Button';
import IconButton from '../../atoms/IconButton';
import OutlinedInput from '../../atoms/OutlinedInput';

/**
 * Typed entry. The field holds the focus without the on-screen keyboard, so that a Bluetooth
 * reader can type a code and Enter at any time. With `doneLabel`, the idle button calls `onDone`.
 */
export default function CodeEntry({
  label,
  submitLabel,
  doneLabel,
  isUnderOverlay,
  isLoading,
  onCode,
  onDone,
}) {
  const { t } = useTranslation('scanner');
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [hasKeyboard, setHasKeyboard] = useState(false);

  // `showSoftInputOnFocus` takes effect on the next focus.
  useEffect(() => {
    if (isUnderOverlay) return undefined;
    const input = inputRef.current;
    input.focus();
    return () => input.blur();
  }, [isUnderOverlay, hasKeyboard]);

  function submitCode(code) {
    setText('');
    inputRef.current.clear();
    inputRef.current.focus();
    onCode(code);
  }

  return (
    <>
      <OutlinedInput
        ref={inputRef}
        label={label}
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        blurOnSubmit={false}
        showSoftInputOnFocus={hasKeyboard}
        trailing={
          <IconButton
            icon={hasKeyboard ? 'keyboard-off-outline' : 'keyboard-outline'}
            size={22}
            color="textSecondary"
            label={t(hasKeyboard ? 'hideKeyboard' : 'showKeyboard')}
            onPress={() => setHasKeyboard(!hasKeyboard)}
          />
        }
        onPressIn={() => setHasKeyboard(true)}
        onChangeText={setText}
        // A reader types faster than `text` is rendered, so the code comes from the event.
        onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
      />
      {doneLabel && !text ? (
        <Button label={doneLabel} isLoading={isLoading} onPress={onDone} />
      ) : (
        <Button
          label={submitLabel ?? t('find')}
          isLoading={isLoading}
          onPress={() => (text ? submitCode(text) : setHasKeyboard(true))}
        />
      )}
    </>
  );
}
