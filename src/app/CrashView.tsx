import { onlineManager, useQueryClient } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAnnouncement } from '../shared/hooks/useAnnouncement';
import { createStyleHook, useSchemeName } from '../shared/tokens/useColors';
import { EmptyState } from '../shared/ui/EmptyState';
import { ScrollContent } from '../shared/ui/ScrollContent';

/** Replaces the navigator after a render error, so it cannot use `Screen`. */
export const CrashView = ({ onRetry }: { onRetry: () => void }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const isDark = useSchemeName() === 'dark';
  useAnnouncement(t('common.crashTitle'));

  const retryRender = (): void => {
    // A cached response could cause the same error again. Offline, nothing could replace it.
    if (onlineManager.isOnline()) {
      queryClient.clear();
    }
    onRetry();
  };

  return (
    <SafeAreaView edges={['top']} style={styles.view}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          hue="indigo"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), icon: RefreshCw, onPress: retryRender }}
        />
      </ScrollContent>
    </SafeAreaView>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({ view: { flex: 1, backgroundColor: colors.background } }),
);
