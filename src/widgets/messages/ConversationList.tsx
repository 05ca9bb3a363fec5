import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';

import type { Conversation } from '../../shared/api/generated/api.schemas';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { RADII } from '../../shared/tokens/layout';
import { Card } from '../../shared/ui/Card';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PagedList } from '../../shared/ui/PagedList';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../shared/ui/Skeleton';

type ConversationListProps = {
  query: UseInfiniteQueryResult<Conversation[]>;
  renderItem: ListRenderItem<Conversation>;
  emptyState: ReactElement;
};

export const ConversationList = (listProps: ConversationListProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <PagedList
      {...listProps}
      ListHeaderComponent={!isOnline && listProps.query.data ? <OfflineNotice /> : null}
      errorTitle={t('messages.listFailed')}
      skeleton={
        <Skeleton count={3}>
          <Card>
            <SkeletonRow />
            <SkeletonBlock width="85%" />
            <SkeletonBlock height={64} radius={RADII.nested} />
          </Card>
        </Skeleton>
      }
    />
  );
};
