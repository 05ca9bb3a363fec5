import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ThemeQuestionStatistics } from '../../shared/api/generated/api.schemas';
import { getQuestionStatistics } from '../../shared/api/generated/attempts';

export function useQuestionStatisticsQuery(
  themeId: string,
): UseQueryResult<ThemeQuestionStatistics> {
  return useQuery({
    queryKey: ['questionStatistics', themeId],
    queryFn: () => getQuestionStatistics(themeId),
    // The trainer may have just published a corrected answer key.
    staleTime: 0,
  });
}
