import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Theme } from '../../shared/api/generated/api.schemas';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';

type RevisionRowProps = { theme: Theme; leading: ReactNode; title: string; subtitle?: string };

/** A row that opens What changed if the theme was revised after the learner studied it. */
export const RevisionRow = ({ theme, ...rowProps }: RevisionRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!theme.revisionStatus) {
    return <ListRow {...rowProps} />;
  }

  const isUnread = theme.revisionStatus === 'unread';
  return (
    <ListRow
      {...rowProps}
      aria-label={t(`revisions.openLabel.${theme.revisionStatus}`, { theme: theme.title })}
      trailing={isUnread && <Chip tone="warning" label={t('revisions.updated')} />}
      hasChevron={!isUnread}
      onPress={() => navigation.navigate('RevisionNotice', { themeId: theme.id })}
    />
  );
};
