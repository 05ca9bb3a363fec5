import Mail from 'lucide-react-native/icons/mail';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { usePaywallExit } from '../../features/subscription/usePaywallExit';
import { openLink } from '../../shared/navigation/openLink';
import type { ScreenProps } from '../../shared/navigation/routes';
import { useAppConfig, useServices } from '../../shared/services/environment';
import { Footer } from '../../shared/ui/Footer';
import { Screen } from '../../shared/ui/Screen';
import { useStatusBarBackdrop } from '../../shared/ui/useStatusBarBackdrop';
import { PaywallHero } from '../../widgets/subscription/PaywallHero';
import { PaywallMessage } from '../../widgets/subscription/PaywallMessage';
import { PurchasePanel } from '../../widgets/subscription/PurchasePanel';

export const PaywallScreen = ({ route }: ScreenProps<'Paywall'>): ReactElement => {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { supportEmail } = useAppConfig();
  const { backdrop, scrollProps } = useStatusBarBackdrop();
  usePaywallExit(route.params?.destination);

  return (
    <Screen hasHero>
      <ScrollView {...scrollProps} bounces={false} contentContainerStyle={styles.content}>
        <PaywallHero />
        <Footer followsKeyboard={false}>
          {billing ? (
            <PurchasePanel billing={billing} />
          ) : (
            <PaywallMessage
              icon={Store}
              hue="indigo"
              title={t('subscription.paywall.unavailableTitle')}
              message={t('subscription.paywall.unavailableMessage')}
              action={{
                label: t('subscription.paywall.contactSupport'),
                icon: Mail,
                onPress: () => openLink(`mailto:${supportEmail}`),
              }}
            />
          )}
        </Footer>
      </ScrollView>
      {backdrop}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
