import { createSelector } from '@reduxjs/toolkit';

import { type DraftContents, DraftPart } from '../../shared/api/generated/api.schemas';
import { draftChanged } from '../drafts/draftsSlice';
import type { AppStore, RootState } from '../store/store';

const KEY_PREFIX = 'editor.edit.';

export const DRAFT_PARTS = Object.values(DraftPart);

/** Only a `transient` failure is retried; the others wait for the trainer. */
export type SaveFailure = 'transient' | 'conflict' | 'invalid' | 'deleted';

type EditTarget = { themeId: string; part: DraftPart };

/** A quiz or sheet as typed on this phone. It is kept, as a JSON draft, until the server has it. */
export type LocalEdit = EditTarget & {
  /** Digest of the server's content from which this edit derives. */
  baseDigest: string;
  content: DraftContents[DraftPart];
  /** Content of a request whose outcome is unknown. */
  sentContent?: DraftContents[DraftPart];
  failure?: SaveFailure;
};

function buildDraftKey({ themeId, part }: EditTarget): string {
  return `${KEY_PREFIX}${themeId}.${part}`;
}

export const selectLocalEdits = createSelector(
  (state: RootState) => state.drafts,
  (drafts): LocalEdit[] =>
    Object.entries(drafts)
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([, json]) => JSON.parse(json)),
);

export function readEdit(store: AppStore, target: EditTarget): LocalEdit | undefined {
  const json = store.getState().drafts[buildDraftKey(target)];
  return json === undefined ? undefined : JSON.parse(json);
}

export function writeEdit(store: AppStore, edit: LocalEdit): void {
  store.dispatch(draftChanged({ key: buildDraftKey(edit), text: JSON.stringify(edit) }));
}

/** Does nothing if the edit has been deleted. */
export function patchEdit(store: AppStore, target: EditTarget, changes: Partial<LocalEdit>): void {
  const edit = readEdit(store, target);
  if (edit) {
    writeEdit(store, { ...edit, ...changes });
  }
}

export function deleteEdit(store: AppStore, target: EditTarget): void {
  store.dispatch(draftChanged({ key: buildDraftKey(target), text: '' }));
}

export function deleteThemeEdits(store: AppStore, themeId: string): void {
  DRAFT_PARTS.forEach((part) => deleteEdit(store, { themeId, part }));
}
