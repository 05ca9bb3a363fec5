import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useThemeQuery } from '../../features/themes/themeQueries';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Notice } from '../../shared/ui/Notice';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';
import { Skeleton, SkeletonRow } from '../../shared/ui/Skeleton';
import { RevisionRow } from '../revisions/RevisionRow';
import { QuizRow } from '../themes/QuizRow';

type ThemeLinksProps = { themeId: string; themeTitle: string };

const ThemeQuizzes = ({ themeId, themeTitle }: ThemeLinksProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: theme, isError, refetch } = useThemeQuery(themeId);

  if (theme) {
    return (
      <RowGroup>
        {theme.quizzes.map((quiz) => (
          <QuizRow key={quiz.id} quiz={quiz} themeTitle={themeTitle} />
        ))}
      </RowGroup>
    );
  }
  if (!isOnline) {
    return <Notice tone="neutral" message={t('sheets.sheet.quizzesOffline')} />;
  }
  if (isError) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <Notice message={t('sheets.sheet.quizzesFailed')} action={retryAction} />;
  }
  return (
    <Card>
      <Skeleton count={2}>
        <SkeletonRow />
      </Skeleton>
    </Card>
  );
};

/** Leads from a sheet to its theme's revision notice, quizzes and discussions. */
export const ThemeLinks = ({ themeId, themeTitle }: ThemeLinksProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: theme } = useThemeQuery(themeId);
  return (
    <>
      {theme?.revisionStatus && (
        <RowGroup>
          <RevisionRow
            theme={theme}
            leading={<ShapeBadge hue="orange" icon={RotateCcwClock} />}
            title={t('revisions.title')}
          />
        </RowGroup>
      )}
      <SectionLabel>{t('sheets.sheet.quizzes')}</SectionLabel>
      <ThemeQuizzes themeId={themeId} themeTitle={themeTitle} />
      <Button
        variant="tinted"
        icon={MessageCircle}
        label={t('sheets.sheet.discuss')}
        onPress={() => navigation.navigate('Threads', { themeId, themeTitle })}
      />
    </>
  );
};
