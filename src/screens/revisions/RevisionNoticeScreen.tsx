import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useMarkNoticeRead,
  useRevisionNoticeQuery,
} from '../../features/revisions/revisionQueries';
import type { RevisionNotice } from '../../shared/api/generated/api.schemas';
import type { ScreenProps } from '../../shared/navigation/routes';
import { RADII } from '../../shared/tokens/layout';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Footer } from '../../shared/ui/Footer';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Notice } from '../../shared/ui/Notice';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../shared/ui/Skeleton';
import { ChangedQuestionCard } from '../../widgets/revisions/ChangedQuestionCard';
import { RevisionNotes } from '../../widgets/revisions/RevisionNotes';

export const RevisionNoticeScreen = ({
  navigation,
  route,
}: ScreenProps<'RevisionNotice'>): ReactElement => {
  const { t } = useTranslation();
  const { themeId } = route.params;
  const noticeQuery = useRevisionNoticeQuery(themeId);
  useMarkNoticeRead(noticeQuery.data);
  const sheetAction = {
    icon: BookOpen,
    label: t('revisions.openSheet'),
    onPress: () => navigation.navigate('Sheet', { themeId }),
  };

  const renderNotice = (notice: RevisionNotice): ReactElement => {
    if (notice.revisions.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon={BadgeCheck}
            hue="green"
            title={t('revisions.emptyTitle')}
            message={t('revisions.emptyMessage')}
            action={sheetAction}
          />
        </ScrollContent>
      );
    }
    const changedCount = notice.changedQuestions.length;
    return (
      <>
        <ScrollContent>
          <RevisionNotes themeId={themeId} notice={notice} />
          {changedCount > 0 ? (
            <SectionLabel>{t('revisions.changedCount', { count: changedCount })}</SectionLabel>
          ) : (
            <Notice tone="success" message={t('revisions.noAnswerChanged')} />
          )}
          {notice.changedQuestions.map((question) => (
            <ChangedQuestionCard key={question.id} question={question} />
          ))}
        </ScrollContent>
        <Footer followsKeyboard={false}>
          <Button {...sheetAction} />
        </Footer>
      </>
    );
  };

  return (
    <Screen>
      <NavigationBar title={t('revisions.title')} />
      <QueryView
        query={noticeQuery}
        errorTitle={t('revisions.loadFailed')}
        skeleton={
          <Skeleton count={2}>
            <Card>
              <SkeletonRow />
              <SkeletonBlock height={96} radius={RADII.nested} />
              <SkeletonBlock width="80%" />
            </Card>
          </Skeleton>
        }
      >
        {renderNotice}
      </QueryView>
    </Screen>
  );
};
