import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

type SearchInput = {
  inputText: string;
  setInputText: (text: string) => void;
  /** `inputText`, trimmed and debounced. */
  searchText: string;
};

export function useSearchInput(): SearchInput {
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');

  useEffect(() => {
    const text = inputText.trim();
    const timer = setTimeout(() => setSearchText(text), text === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputText]);

  return { inputText, setInputText, searchText };
}
