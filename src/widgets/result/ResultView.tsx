import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import type { Attempt, AttemptResult } from '../../shared/api/generated/api.schemas';
import { useDoubleTapGuard } from '../../shared/hooks/useDoubleTapGuard';
import { SPACING } from '../../shared/tokens/layout';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { useStatusBarBackdrop } from '../../shared/ui/useStatusBarBackdrop';
import { ContactTrainerButton } from '../messages/ContactTrainerButton';
import { PeerComparison } from './PeerComparison';
import { ResultHero } from './ResultHero';

export const ResultView = ({
  attempt,
  result,
}: {
  attempt: Attempt;
  result: AttemptResult;
}): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRoute } = useSubscriberNavigation();
  const { backdrop, scrollProps } = useStatusBarBackdrop();
  const isGuarded = useDoubleTapGuard();
  const { id: attemptId, quizId, quizKind, themeId, themeTitle } = attempt;

  if (attempt.withdrawn) {
    return (
      <ScrollContent bounces={false}>
        <ResultHero quizKind={quizKind} result={result} />
        <Card>
          <Notice
            tone="warning"
            title={t('quiz.result.withdrawnTitle')}
            message={t('quiz.result.withdrawnMessage')}
          />
        </Card>
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent {...scrollProps} bounces={false}>
        <ResultHero
          quizKind={quizKind}
          result={result}
          action={
            <ContactTrainerButton
              color="onBrand"
              quizId={quizId}
              quizKind={quizKind}
              themeTitle={themeTitle}
            />
          }
        />
        <Card>
          <PeerComparison quizId={quizId} />
        </Card>
        <RowGroup>
          <ListRow
            leading={<Icon icon={ListChecks} color="accentText" />}
            title={t('quiz.result.reviewAnswers')}
            subtitle={themeTitle}
            onPress={() => navigation.navigate('AnswerReview', { attemptId })}
          />
        </RowGroup>
        <View style={styles.actions}>
          <EqualColumns minColumnWidth={168}>
            <Button
              variant="tinted"
              icon={BookOpen}
              label={t('quiz.result.openSheet')}
              onPress={() => navigation.navigate('Sheet', { themeId })}
            />
            <Button
              variant="tinted"
              icon={MessageCircle}
              label={t('quiz.result.discussTheme')}
              onPress={() => navigation.navigate('Threads', { themeId, themeTitle })}
            />
          </EqualColumns>
          <Button
            label={t('quiz.action.retake')}
            isDisabled={isGuarded}
            onPress={() => openRoute('QuizPlayer', { quizId }, 'replace')}
          />
        </View>
      </ScrollContent>
      {backdrop}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACING.gap, marginTop: 'auto' },
});
