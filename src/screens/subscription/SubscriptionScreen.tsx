import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriptionQuery } from '../../features/subscription/subscriptionQueries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { RADII } from '../../shared/tokens/layout';
import { EmptyState } from '../../shared/ui/EmptyState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { SubscriptionDetails } from '../../widgets/subscription/SubscriptionDetails';

export const SubscriptionScreen = ({ navigation }: ScreenProps<'Subscription'>): ReactElement => {
  const { t } = useTranslation();
  const query = useSubscriptionQuery();

  return (
    <Screen>
      <NavigationBar title={t('subscription.title')} />
      <QueryView
        query={query}
        errorTitle={t('subscription.details.loadFailed')}
        skeleton={
          <Skeleton count={2}>
            <SkeletonBlock height={240} radius={RADII.card} />
          </Skeleton>
        }
      >
        {(subscription) =>
          subscription ? (
            <SubscriptionDetails subscription={subscription} refetch={query.refetch} />
          ) : (
            <EmptyState
              icon={Pill}
              title={t('subscription.summary.none')}
              message={t('subscription.details.noneMessage')}
              action={{
                label: t('common.seePlans'),
                onPress: () => navigation.navigate('Paywall'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};
