import { useImperativeHandle, useRef } from 'react';

import { matchesSearch } from '../../../utils/text';
import Chip from '../../atoms/Chip';
import Column from '../../atoms/Column';
import OutlinedInput from '../../atoms/OutlinedInput';
import Text from '../../atoms/Text';
import ChipRow from '../ChipRow';
import { useFocusNext } from './focusOrder';
import { useFormField } from './useFormField';
import { useInputText } from './useInputText';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

// The keyboard and autofill of each kind of value.
const INPUT_TYPES = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { ...VERBATIM, autoCapitalize: 'characters' },
  verbatim: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  postalCode: { ...VERBATIM, keyboardType: 'numbers-and-punctuation' },
};

/** `type` is a key of INPUT_TYPES, `suffix` a unit such as "zł", `suggestions` a list of texts. */
export default function TextField({
  ref,
  name,
  type = 'text',
  suffix,
  suggestions = [],
  fill,
  onChangeText,
  ...props
}) {
  const { value, setValue, markTouched, errorText } = useFormField(name);
  const inputRef = useRef(null);
  const focusNext = useFocusNext(inputRef);
  useImperativeHandle(ref, () => inputRef.current);
  const [text, changeText] = useInputText(String(value ?? ''), onChangeText ?? setValue);
  const matchingSuggestions = suggestions.filter(
    (suggestion) => suggestion !== text && matchesSearch([suggestion], text),
  );
  const nextKeyProps = !props.multiline && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNext,
  };

  return (
    <Column fill={fill}>
      <OutlinedInput
        ref={inputRef}
        value={text}
        errorText={errorText}
        trailing={suffix && <Text color="textSecondary">{suffix}</Text>}
        onChangeText={changeText}
        onBlur={() => text && markTouched()}
        {...INPUT_TYPES[type]}
        {...nextKeyProps}
        {...props}
      />
      {matchingSuggestions.length > 0 && (
        <ChipRow isInset>
          {matchingSuggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => setValue(suggestion)} />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
