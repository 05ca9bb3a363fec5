import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '../tokens/useColors';
import { showErrorToast } from './toast';

/** The `refetch` function of a query. */
export type Refetch = () => Promise<{ error: Error | null }>;

/** Shows progress only for the user's own pull, never for a background refresh. */
export function useRefreshControl(
  refetch: Refetch | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) {
    return undefined;
  }

  const refreshData = async (): Promise<void> => {
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) {
      showErrorToast(error);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
