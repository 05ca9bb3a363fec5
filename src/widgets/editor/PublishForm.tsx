import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft } from '../../features/drafts/useDraft';
import { usePublishMutation } from '../../features/editor/editorMutations';
import { getPartName } from '../../features/editor/editorText';
import { DRAFT_PARTS } from '../../features/editor/localEdits';
import { hasErrorCode } from '../../shared/api/ApiError';
import type { ThemeDraft } from '../../shared/api/generated/api.schemas';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { formatDate } from '../../shared/text/dates';
import { validateLength } from '../../shared/text/validation';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { Notice } from '../../shared/ui/Notice';
import { showToast } from '../../shared/ui/toast';
import { ClinicalTextField } from './ClinicalTextField';

type PublishFormProps = { initialDraft: ThemeDraft; onClose: () => void };

/** Publishes the draft as it was when the form opened, whatever a later refresh brings. */
export const PublishForm = ({ initialDraft, onClose }: PublishFormProps): ReactElement => {
  const { t } = useTranslation();
  const [draft] = useState(initialDraft);
  const { theme, states } = draft;
  const [changeNote, setChangeNote] = useDraft(`editor.changeNote.${theme.id}`);
  const [isValidated, setIsValidated] = useState(false);
  const publishMutation = usePublishMutation(draft);

  const timing = !theme.isReleased && isFuture(parseISO(theme.weekStart)) ? 'later' : 'now';
  const isRevision = theme.status !== 'draft';
  const changedParts = DRAFT_PARTS.filter((part) => !states[part].isPublished);
  const noteError = isRevision ? validateLength(changeNote, TEXT_LIMITS.ChangeNote) : undefined;

  const submitForm = (): void => {
    setIsValidated(noteError !== undefined);
    if (noteError) {
      return;
    }
    publishMutation.mutate(
      { changeNote: isRevision ? changeNote : undefined },
      {
        onSuccess: ({ theme: { isReleased } }) => {
          onClose();
          setChangeNote('');
          showToast(t(`editor.publish.${isReleased ? 'now' : 'later'}.done`));
        },
        onError: (error) => {
          if (hasErrorCode(error, 'edit_conflict', 'publish_blocked')) {
            onClose();
            showToast(t('editor.publish.outdated'), 'warning');
          }
        },
      },
    );
  };

  return (
    <>
      <AppText color="textSecondary" align="center">
        {t(`editor.publish.${timing}.message`, {
          title: theme.title,
          date: formatDate(theme.weekStart),
        })}
      </AppText>
      {isRevision && (
        <>
          {changedParts.length > 0 ? (
            <Notice
              message={t('editor.publish.changedParts', {
                parts: changedParts.map(getPartName).join(', '),
              })}
            />
          ) : (
            <Notice tone="warning" message={t('editor.publish.unchanged')} />
          )}
          <ClinicalTextField
            label={t('editor.publish.changeNote')}
            hint={t('editor.publish.changeNoteHint')}
            limits={TEXT_LIMITS.ChangeNote}
            minLineCount={2}
            value={changeNote}
            onChangeText={setChangeNote}
            errorMessage={isValidated ? noteError : undefined}
          />
        </>
      )}
      <ErrorNotice error={publishMutation.error} />
      <EqualColumns>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={t(`editor.publish.${timing}.confirm`)}
          isLoading={publishMutation.isPending}
          onPress={submitForm}
        />
      </EqualColumns>
    </>
  );
};
