import { useState } from 'react';

/**
 * Keeps the whitespace around typed text. The server trims what it saves, so without this an
 * autosave would delete the space or line break that the trainer has just typed.
 */
export function useUntrimmedText(
  value: string,
  onChange: (text: string) => void,
): [string, (text: string) => void] {
  const [typedText, setTypedText] = useState(value);
  const changeText = (text: string): void => {
    setTypedText(text);
    onChange(text);
  };
  return [typedText.trim() === value.trim() ? typedText : value, changeText];
}
