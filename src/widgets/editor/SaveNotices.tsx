import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPartName } from '../../features/editor/editorText';
import type { LocalEdit } from '../../features/editor/localEdits';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { Notice } from '../../shared/ui/Notice';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';

/** Explains each edit that is not reaching the server. */
export const SaveNotices = ({ edits }: { edits: LocalEdit[] }): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <OfflineNotice message={t('editor.save.offline')} />
      {edits.map((edit) => (
        <FailureNotice key={edit.part} edit={edit} />
      ))}
    </>
  );
};

const FailureNotice = ({ edit }: { edit: LocalEdit }): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { themeId, part, failure } = edit;
  if (failure === undefined || (failure === 'transient' && !isOnline)) {
    return null;
  }

  const compareAction = {
    label: t('editor.save.compare'),
    onPress: () => navigation.navigate('EditConflict', { themeId, part }),
  };
  return (
    <Notice
      tone={failure === 'transient' ? 'warning' : 'danger'}
      title={t('editor.save.failureTitle', { part: getPartName(part) })}
      message={t(`editor.save.${failure}`)}
      action={failure === 'conflict' ? compareAction : undefined}
    />
  );
};
