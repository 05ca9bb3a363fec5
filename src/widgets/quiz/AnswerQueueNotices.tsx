import { useIsFocused, useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch } from 'react-redux';

import { attemptDequeued, type QueuedAttempt } from '../../features/attempts/answerQueueSlice';
import { useAppSelector } from '../../features/store/hooks';
import { Notice } from '../../shared/ui/Notice';

/** Tells the learner what became of answers that were not sent straight away. */
export const AnswerQueueNotices = (): ReactNode => {
  const isFocused = useIsFocused();
  const attempts = useAppSelector(
    (state) => (isFocused ? Object.values(state.answerQueue) : []),
    shallowEqual,
  );
  return attempts.map((attempt) => <AttemptNotice key={attempt.id} attempt={attempt} />);
};

const AttemptNotice = ({
  attempt: { id, status, themeTitle },
}: {
  attempt: QueuedAttempt;
}): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  if (status === 'sending') {
    return null;
  }

  const text = {
    title: t(`quiz.queue.${status}Title`),
    message: t(`quiz.queue.${status}`, { theme: themeTitle }),
  };
  switch (status) {
    case 'delayed':
      return <Notice {...text} icon={CloudUpload} />;
    case 'locked':
      return (
        <Notice
          {...text}
          tone="warning"
          action={{
            label: t('quiz.queue.lockedAction'),
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      );
    case 'refused':
      return (
        <Notice
          {...text}
          tone="warning"
          action={{ label: t('common.dismiss'), onPress: () => dispatch(attemptDequeued(id)) }}
        />
      );
    case 'finished':
      return (
        <Notice
          {...text}
          tone="success"
          action={{
            label: t('quiz.queue.finishedAction'),
            onPress: () => navigation.navigate('Result', { attemptId: id }),
          }}
        />
      );
  }
};
