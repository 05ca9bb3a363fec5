import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../tokens/colors';
import { SIZES, SPACING } from '../tokens/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type NavigationBarProps = {
  title?: string;
  dismissKind?: 'back' | 'close';
  color?: ColorToken;
  trailing?: ReactNode;
};

/** The top bar of a pushed screen. */
export const NavigationBar = ({
  title,
  dismissKind = 'back',
  color,
  trailing,
}: NavigationBarProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={dismissKind === 'back' ? ChevronLeft : X}
        label={t(`common.${dismissKind}`)}
        color={color}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            color={color}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 2,
    paddingRight: SPACING.gutter,
    paddingVertical: 3,
  },
  title: { flex: 1 },
});
