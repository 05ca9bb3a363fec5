import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useThreadQuery } from '../../features/discussions/discussionQueries';
import { hasErrorCode } from '../../shared/api/ApiError';
import { getVisibleData } from '../../shared/api/queries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { PostSkeleton } from '../../widgets/discussions/PostSkeleton';
import { ThreadView } from '../../widgets/discussions/ThreadView';

export const ThreadScreen = ({ navigation, route }: ScreenProps<'Thread'>): ReactElement => {
  const { t } = useTranslation();
  const threadQuery = useThreadQuery(route.params.threadId);
  const kind = getVisibleData(threadQuery)?.kind;

  return (
    <Screen>
      <NavigationBar title={kind && t(`discussions.kind.${kind}`)} />
      {hasErrorCode(threadQuery.error, 'not_found') ? (
        <ScrollContent>
          <EmptyState
            icon={MessageCircleOff}
            hue="indigo"
            title={t('discussions.thread.unavailableTitle')}
            message={t('discussions.thread.unavailableMessage')}
            action={{ label: t('discussions.thread.goBack'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      ) : (
        <QueryView
          query={threadQuery}
          skeleton={<PostSkeleton count={3} />}
          errorTitle={t('discussions.thread.failed')}
        >
          {(thread) => <ThreadView thread={thread} refetchThread={threadQuery.refetch} />}
        </QueryView>
      )}
    </Screen>
  );
};
