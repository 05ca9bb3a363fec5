import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import { useRepetitionSummaryQuery } from '../../features/repetition/repetitionQueries';
import { describeInterval } from '../../features/repetition/repetitionText';
import type { BatchAnswers } from '../../features/repetition/useBatchProgress';
import type { RepetitionQuestion } from '../../shared/api/generated/api.schemas';
import { useDoubleTapGuard } from '../../shared/hooks/useDoubleTapGuard';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Footer } from '../../shared/ui/Footer';
import { ListRow } from '../../shared/ui/ListRow';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { OutcomeIcon } from '../quiz/OutcomeHeading';

type BatchResultProps = { items: RepetitionQuestion[]; answers: BatchAnswers };

/** How a batch went, and when each of its questions returns. */
export const BatchResult = ({ items, answers }: BatchResultProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRoute } = useSubscriberNavigation();
  const isGuarded = useDoubleTapGuard();
  const hasMoreDue = Boolean(useRepetitionSummaryQuery().data?.dueCount);
  const results = items.flatMap(({ question }) => {
    const answer = answers[question.id];
    return answer ? [{ question, ...answer }] : [];
  });
  const correctCount = results.filter(({ feedback }) => feedback.outcome === 'correct').length;

  return (
    <>
      <NavigationBar dismissKind="close" title={t('repetition.title')} />
      <ScrollContent>
        <Card accessible style={styles.summary}>
          <ProgressRing
            fraction={correctCount / Math.max(results.length, 1)}
            size={85}
            strokeWidth={10}
            color="success"
          >
            <AppText variant="heading" allowFontScaling={false}>
              {t('repetition.correctCount', { correct: correctCount, total: results.length })}
            </AppText>
          </ProgressRing>
          <View style={styles.summaryText}>
            <AppText variant="heading">{t('repetition.completeTitle')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('repetition.unscored')}
            </AppText>
          </View>
        </Card>
        {results.length > 0 && <SectionLabel>{t('repetition.nextTitle')}</SectionLabel>}
        <RowGroup>
          {results.map(({ question, feedback: { outcome }, intervalDays }) => (
            <ListRow
              key={question.id}
              leading={<OutcomeIcon state={outcome} />}
              title={`${t(`quiz.outcome.${outcome}`)} · ${describeInterval(intervalDays)}`}
              subtitle={question.stem}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <Footer followsKeyboard={false}>
        <EqualColumns>
          <Button
            variant={hasMoreDue ? 'secondary' : 'primary'}
            label={t('repetition.done')}
            isDisabled={isGuarded}
            onPress={navigation.goBack}
          />
          {hasMoreDue && (
            <Button
              label={t('repetition.continue')}
              isDisabled={isGuarded}
              onPress={() => openRoute('Repetition', undefined, 'replace')}
            />
          )}
        </EqualColumns>
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  summaryText: { flex: 1, gap: 2 },
});
