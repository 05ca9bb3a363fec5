import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../shared/services/environment';
import { THEMES_QUERY_KEY } from '../themes/themeQueries';

/** Opens the theme of a tapped notification. Call it from a screen, so the navigator is mounted. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      push?.subscribeToTaps(({ themeId }) => {
        queryClient.invalidateQueries({ queryKey: THEMES_QUERY_KEY });
        navigation.navigate('Sheet', { themeId });
      }),
    [navigation, push, queryClient],
  );
}
