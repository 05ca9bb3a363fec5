import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { useAppSelector, useAppStore } from '../store/hooks';
import type { RootState } from '../store/store';
import { DRAFT_MUTATION_SCOPE } from './editorQueries';
import { selectLocalEdits } from './localEdits';
import { saveLocalEdits } from './saveLocalEdits';

const SAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 3000;

function selectSaveDelay(state: RootState): number | undefined {
  const edits = selectLocalEdits(state);
  if (edits.some(({ failure }) => failure === undefined)) {
    return SAVE_DELAY_MS;
  }
  return edits.some(({ failure }) => failure === 'transient') ? RETRY_DELAY_MS : undefined;
}

/** Saves local edits whatever the screen, so leaving the editor or restarting interrupts nothing. */
export function useEditorAutosave(): void {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const delayMs = useAppSelector(selectSaveDelay);
  const {
    mutate: saveEdits,
    isPending,
    submittedAt,
  } = useMutation({
    scope: DRAFT_MUTATION_SCOPE,
    mutationFn: () => saveLocalEdits(store, queryClient),
  });

  // `submittedAt` restarts the timer after a save that settled before `isPending` was rendered.
  useEffect(() => {
    if (delayMs === undefined || isPending || !isOnline) {
      return;
    }
    const timer = setTimeout(saveEdits, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isOnline, isPending, saveEdits, submittedAt]);
}
