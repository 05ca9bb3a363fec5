import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type ListRenderItem, StyleSheet } from 'react-native';

import type { Member } from '../../shared/api/generated/api.schemas';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { SPACING } from '../../shared/tokens/layout';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { PagedList } from '../../shared/ui/PagedList';
import { Skeleton, SkeletonRow } from '../../shared/ui/Skeleton';
import { CardSegment } from './CardSegment';
import { MemberHeader } from './MemberHeader';

type MemberListProps = {
  query: UseInfiniteQueryResult<Member[]>;
  /** Removes a member from the list. */
  removalMutation: UseMutationResult<void, Error, Member>;
  removalLabel: string;
  errorTitle: string;
  emptyState: ReactElement;
};

/** Members under a restriction, each with the button that lifts it. */
export const MemberList = ({
  query,
  removalMutation,
  removalLabel,
  ...listProps
}: MemberListProps): ReactElement => {
  const isOnline = useIsOnline();

  const renderMember: ListRenderItem<Member> = ({ item, index }) => (
    <CardSegment isFirst={index === 0} isLast={item === query.data?.at(-1)}>
      <MemberHeader
        member={item}
        trailing={
          <Button
            variant="tinted"
            label={removalLabel}
            isLoading={removalMutation.isPending && removalMutation.variables.id === item.id}
            onPress={() => removalMutation.mutate(item)}
          />
        }
      />
    </CardSegment>
  );

  return (
    <PagedList
      {...listProps}
      query={query}
      renderItem={renderMember}
      contentContainerStyle={styles.list}
      ListHeaderComponent={query.data && !isOnline ? <OfflineNotice /> : undefined}
      ListHeaderComponentStyle={styles.header}
      skeleton={
        <Card>
          <Skeleton count={3}>
            <SkeletonRow />
          </Skeleton>
        </Card>
      }
    />
  );
};

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { paddingBottom: SPACING.gap },
});
