import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWeek } from '../../features/themes/themeText';
import type { EditorTheme } from '../../shared/api/generated/api.schemas';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { ThemeBadge } from '../themes/ThemeBadge';
import { ThemeStatusChip } from './ThemeStatusChip';

export const EditorThemeCard = ({ theme }: { theme: EditorTheme }): ReactElement => {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('ThemeEditor', { themeId: theme.id })}>
      <Card style={styles.card}>
        <ThemeBadge themeId={theme.id} category={theme.category} />
        <View style={styles.text}>
          <AppText variant="bodyMedium">{theme.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeWeek(theme)}
          </AppText>
          <View style={styles.status}>
            <ThemeStatusChip status={theme.status} />
          </View>
        </View>
        <Icon icon={ChevronRight} color="iconMuted" />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  text: { flex: 1 },
  status: { alignItems: 'flex-start', paddingTop: 6 },
});
