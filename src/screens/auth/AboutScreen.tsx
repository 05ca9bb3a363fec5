import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openLink } from '../../shared/navigation/openLink';
import { useAppConfig } from '../../shared/services/environment';
import { RADII } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { type CapsuleLayout, HeroBackground } from '../../shared/ui/HeroBackground';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { LogoMark } from '../../shared/ui/LogoMark';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';

const CAPSULES: CapsuleLayout[] = [
  { top: 10, left: -50, width: 160, angle: -35 },
  { bottom: 0, right: -40, width: 170, angle: 220 },
];

export const AboutScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { version, supportEmail, termsUrl, privacyUrl } = useAppConfig();
  const links = [
    {
      icon: LifeBuoy,
      title: t('auth.about.support'),
      subtitle: supportEmail,
      url: `mailto:${supportEmail}`,
    },
    { icon: FileText, title: t('auth.terms'), url: termsUrl },
    { icon: Shield, title: t('auth.privacy'), url: privacyUrl },
  ];

  return (
    <Screen>
      <NavigationBar title={t('auth.about.title')} />
      <ScrollContent>
        <View style={styles.hero}>
          <HeroBackground capsules={CAPSULES} />
          <LogoMark size={44} />
          <AppText variant="headline" color="onBrand">
            {t('common.appName')}
          </AppText>
          <AppText variant="label" color="onBrand">
            {t('auth.about.version', { version })}
          </AppText>
        </View>
        <RowGroup>
          {links.map(({ url, ...row }) => (
            <ListRow
              key={row.title}
              {...row}
              role="link"
              trailing={<Icon icon={ExternalLink} color="iconMuted" size={20} />}
              hasChevron={false}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
        {(['disclaimer', 'content'] as const).map((section) => (
          <Card key={section} style={styles.section}>
            <AppText role="heading" variant="bodyMedium">
              {t(`auth.about.${section}Title`)}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {t(`auth.about.${section}`)}
            </AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 4, padding: 22, borderRadius: RADII.card, overflow: 'hidden' },
  section: { gap: 6, paddingHorizontal: 20 },
});
