import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { useAppSelector } from '../store/hooks';
import { draftChanged } from './draftsSlice';

/** Text state that survives navigation and a restart. Setting it to `''` deletes the draft. */
export function useDraft(key: string): [string, (text: string) => void] {
  const dispatch = useDispatch();
  const draftText = useAppSelector((state) => state.drafts[key] ?? '');
  const setDraftText = useCallback(
    (text: string) => dispatch(draftChanged({ key, text })),
    [dispatch, key],
  );
  return [draftText, setDraftText];
}
