import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { RevisionNotice } from '../../shared/api/generated/api.schemas';
import { getRevisionNotice, markRevisionRead } from '../../shared/api/generated/revisions';
import { THEMES_QUERY_KEY } from '../themes/themeQueries';

export function useRevisionNoticeQuery(themeId: string): UseQueryResult<RevisionNotice> {
  return useQuery({
    queryKey: ['revisionNotice', themeId],
    queryFn: () => getRevisionNotice(themeId),
    // A cached notice could present an answer as current after a further revision.
    gcTime: 0,
  });
}

/** Marks `notice` as read once it has loaded. If that fails, the theme keeps its Updated chip. */
export function useMarkNoticeRead(notice: RevisionNotice | undefined): void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (revisionId: string) => markRevisionRead(revisionId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: THEMES_QUERY_KEY }),
  });
  const newestUnreadId = notice?.revisions.find(({ status }) => status === 'unread')?.id;

  useEffect(() => {
    if (newestUnreadId) {
      mutate(newestUnreadId);
    }
  }, [mutate, newestUnreadId]);
}
