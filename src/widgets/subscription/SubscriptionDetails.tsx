import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getManageUrl, hasEnded } from '../../features/subscription/subscriptionRules';
import type { Subscription } from '../../shared/api/generated/api.schemas';
import { openLink } from '../../shared/navigation/openLink';
import { Button } from '../../shared/ui/Button';
import { Footer } from '../../shared/ui/Footer';
import { ListRow } from '../../shared/ui/ListRow';
import { OfflineNotice } from '../../shared/ui/OfflineNotice';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import type { Refetch } from '../../shared/ui/useRefreshControl';
import { BENEFITS } from './benefits';
import { GraceNotice } from './GraceNotice';
import { SubscriptionCard } from './SubscriptionCard';

type SubscriptionDetailsProps = { subscription: Subscription; refetch: Refetch };

export const SubscriptionDetails = ({
  subscription,
  refetch,
}: SubscriptionDetailsProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ScrollContent refetch={refetch}>
        <OfflineNotice />
        <GraceNotice />
        <SubscriptionCard subscription={subscription} />
        <SectionLabel>{t('subscription.details.benefits')}</SectionLabel>
        <RowGroup>
          {BENEFITS.map(({ textKey, icon }) => (
            <ListRow key={textKey} icon={icon} title={t(textKey)} />
          ))}
        </RowGroup>
      </ScrollContent>
      <Footer followsKeyboard={false}>
        <Button
          variant="tinted"
          icon={ExternalLink}
          label={t('subscription.details.manage')}
          onPress={() => openLink(getManageUrl(subscription))}
        />
        {hasEnded(subscription) && (
          <Button label={t('common.seePlans')} onPress={() => navigation.navigate('Paywall')} />
        )}
      </Footer>
    </>
  );
};
