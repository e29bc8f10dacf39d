import { createContext, useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Holds a `Set` of the form's text input refs, in the order in which they mounted. */
export const FocusOrderContext = createContext(null);

/** Registers `inputRef`, and returns the function that the keyboard's Next key calls. */
export function useFocusNext(inputRef) {
  const inputRefs = useContext(FocusOrderContext);
  useEffect(() => {
    inputRefs.add(inputRef);
    return () => {
      inputRefs.delete(inputRef);
    };
  }, [inputRefs, inputRef]);

  return () => {
    const orderedRefs = [...inputRefs];
    const nextRef = orderedRefs[orderedRefs.indexOf(inputRef) + 1];
    if (nextRef) nextRef.current.focus();
    else Keyboard.dismiss();
  };
}
