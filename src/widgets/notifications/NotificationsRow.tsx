import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useNotificationSettingsMutation,
  useNotificationSettingsQuery,
  usePushStateQuery,
} from '../../features/notifications/notificationQueries';
import { useServices } from '../../shared/services/environment';
import { SPACING } from '../../shared/tokens/layout';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { showErrorToast } from '../../shared/ui/toast';

/** The opt-in to new-theme notifications, for the Account screen. */
export const NotificationsRow = (): ReactElement => {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = usePushStateQuery().data?.permission;
  const settingsQuery = useNotificationSettingsQuery();
  const mutation = useNotificationSettingsMutation();
  const settings = mutation.isPending ? mutation.variables : settingsQuery.data;
  const rowProps = { icon: Bell, title: t('notifications.title') };

  if (!settings) {
    return settingsQuery.isError ? (
      <ListRow
        {...rowProps}
        subtitle={t('notifications.loadFailed')}
        hasChevron={false}
        onPress={settingsQuery.refetch}
      />
    ) : (
      <ListRow
        {...rowProps}
        trailing={
          <Skeleton>
            <SkeletonBlock width={48} height={28} />
          </Skeleton>
        }
      />
    );
  }
  const { newThemes } = settings;

  return (
    <>
      <SwitchRow
        {...rowProps}
        subtitle={push ? undefined : t('notifications.byEmail')}
        value={newThemes}
        onChange={(value) => mutation.mutate({ newThemes: value })}
      />
      {newThemes && permission === 'denied' && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon={BellOff}
            title={t('notifications.deniedTitle')}
            message={t('notifications.deniedMessage')}
            action={{
              label: t('notifications.openSettings'),
              onPress: () => push?.openSettings().catch(showErrorToast),
            }}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { padding: SPACING.gutter, paddingTop: 0 },
});
