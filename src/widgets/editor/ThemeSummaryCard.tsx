import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeTheme } from '../../features/editor/editorText';
import type { EditorTheme } from '../../shared/api/generated/api.schemas';
import { formatDate } from '../../shared/text/dates';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { ThemeStatusChip } from './ThemeStatusChip';

export const ThemeSummaryCard = ({ theme }: { theme: EditorTheme }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <View style={styles.statusRow}>
        <ThemeStatusChip status={theme.status} />
        <IconButton
          icon={SquarePen}
          label={t('editor.theme.editDetails')}
          color="accentText"
          onPress={() => navigation.navigate('ThemeDetails', { themeId: theme.id })}
        />
      </View>
      <AppText role="heading" variant="title">
        {theme.title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {describeTheme(theme)}
      </AppText>
      {theme.status !== 'draft' && (
        <AppText variant="label" style={styles.note}>
          {t(`editor.theme.note.${theme.status}`, { date: formatDate(theme.weekStart) })}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, padding: 20, paddingTop: 8 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -10,
    marginBottom: -4,
  },
  note: { paddingTop: 10 },
});
