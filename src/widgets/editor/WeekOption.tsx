import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarWeek } from '../../shared/api/generated/api.schemas';
import { formatShortDate } from '../../shared/text/dates';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { Icon } from '../../shared/ui/Icon';
import { SelectionMark } from '../../shared/ui/SelectionMark';
import { Touchable } from '../../shared/ui/Touchable';

type WeekOptionProps = {
  week: CalendarWeek;
  isSelected: boolean;
  isTaken: boolean;
  onPress: () => void;
};

export const WeekOption = ({
  week: { weekStart, weekOffset, theme },
  isSelected,
  isTaken,
  onPress,
}: WeekOptionProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isTaken}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {isTaken ? (
        <Icon icon={CalendarCheck} color="iconMuted" />
      ) : (
        <SelectionMark kind="radio" isSelected={isSelected} />
      )}
      <View style={styles.text}>
        <AppText variant="labelMedium" color={isTaken ? 'textSecondary' : 'textPrimary'}>
          {t('editor.weeks.weekOf', { date: formatShortDate(weekStart) })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {theme?.title ?? t('editor.weeks.free')}
        </AppText>
      </View>
      {weekOffset < 0 && !isTaken && <Chip tone="neutral" label={t('editor.weeks.past')} />}
      {weekOffset === 0 && <Chip tone="neutral" label={t('editor.weeks.current')} />}
      {weekOffset === 1 && <Chip tone="neutral" label={t('editor.weeks.next')} />}
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: 7,
      borderRadius: RADII.nested,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
    text: { flex: 1 },
  }),
);
