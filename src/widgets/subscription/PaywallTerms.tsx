import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openLink } from '../../shared/navigation/openLink';
import { useAppConfig } from '../../shared/services/environment';
import { SIZES, SPACING } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';

/** The renewal terms and links that both stores require beside a price. */
export const PaywallTerms = (): ReactElement => {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useAppConfig();
  const links = [
    { label: t('subscription.paywall.terms'), url: termsUrl },
    { label: t('subscription.paywall.privacy'), url: privacyUrl },
  ];

  return (
    <View>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('subscription.paywall.renewalTerms')}
      </AppText>
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Touchable key={label} role="link" onPress={() => openLink(url)} style={styles.link}>
            <AppText variant="footnote" color="textSecondary" style={styles.linkText}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.card,
    // Absorbs the padding of the links' 44-point targets.
    marginVertical: -10,
  },
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
