import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWeeksQuery } from '../../features/editor/editorQueries';
import { formatDate } from '../../shared/text/dates';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { FieldError } from '../../shared/ui/FieldError';
import { IconButton } from '../../shared/ui/IconButton';
import { Notice } from '../../shared/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { WeekOption } from './WeekOption';

const MONTHS_PER_YEAR = 12;

type WeekPickerProps = {
  /** The theme being moved, whose own week stays selectable. */
  themeId?: string;
  value: string | undefined;
  onChange: (weekStart: string) => void;
  errorMessage?: string;
};

/** Lists the weeks of one month at a time. A week that has another theme cannot be chosen. */
export const WeekPicker = ({
  themeId,
  value,
  onChange,
  errorMessage,
}: WeekPickerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() =>
    value === undefined ? nextMonday(Date.now()) : parseISO(value),
  );
  const { data: weeks, error, isPending, refetch } = useWeeksQuery(format(month, 'yyyy-MM-01'));
  const shiftMonth = (monthCount: number): void => setMonth(addMonths(month, monthCount));

  return (
    <View style={styles.field}>
      <View style={styles.label}>
        <AppText variant="label" color="textSecondary">
          {value === undefined
            ? t('editor.details.week')
            : t('editor.weeks.weekOf', { date: formatDate(value) })}
        </AppText>
        <FieldError message={errorMessage} />
      </View>
      <View style={styles.calendar}>
        <View style={styles.monthBar}>
          <IconButton
            icon={ChevronsLeft}
            label={t('editor.weeks.previousYear')}
            color="textSecondary"
            onPress={() => shiftMonth(-MONTHS_PER_YEAR)}
          />
          <IconButton
            icon={ChevronLeft}
            label={t('editor.weeks.previousMonth')}
            onPress={() => shiftMonth(-1)}
          />
          <AppText aria-live="polite" variant="button" align="center" style={styles.month}>
            {format(month, 'MMM yyyy')}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={t('editor.weeks.nextMonth')}
            onPress={() => shiftMonth(1)}
          />
          <IconButton
            icon={ChevronsRight}
            label={t('editor.weeks.nextYear')}
            color="textSecondary"
            onPress={() => shiftMonth(MONTHS_PER_YEAR)}
          />
        </View>
        {isPending && (
          <Skeleton count={4}>
            <SkeletonBlock height={50} radius={RADII.nested} />
          </Skeleton>
        )}
        {error && !weeks && (
          <Notice
            tone="danger"
            message={t('editor.weeks.failed')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {weeks && (
          <View role="radiogroup" aria-label={t('editor.details.week')} style={styles.field}>
            {weeks.map((week) => (
              <WeekOption
                key={week.weekStart}
                week={week}
                isSelected={week.weekStart === value}
                isTaken={week.theme !== null && week.theme.id !== themeId}
                onPress={() => onChange(week.weekStart)}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    label: { paddingHorizontal: SPACING.card },
    calendar: {
      padding: 8,
      paddingTop: 4,
      borderRadius: RADII.card,
      backgroundColor: colors.surfaceMuted,
    },
    monthBar: { flexDirection: 'row', alignItems: 'center', paddingBottom: 4 },
    month: { flex: 1 },
  }),
);
