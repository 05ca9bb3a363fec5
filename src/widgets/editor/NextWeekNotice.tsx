import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarWeek } from '../../shared/api/generated/api.schemas';
import { formatShortDate } from '../../shared/text/dates';
import { Notice } from '../../shared/ui/Notice';

/** Renders nothing unless learners would find no theme next week. */
export const NextWeekNotice = ({
  week: { weekStart, theme },
}: {
  week: CalendarWeek;
}): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatShortDate(weekStart);

  if (!theme) {
    return (
      <Notice
        tone="warning"
        icon={CalendarClock}
        title={t('editor.list.nextWeekEmptyTitle')}
        message={t('editor.list.nextWeekEmpty', { date })}
        action={{
          label: t('editor.list.planNextWeek'),
          onPress: () => navigation.navigate('NewTheme', { weekStart }),
        }}
      />
    );
  }
  if (theme.status === 'draft' || theme.status === 'withdrawn') {
    return (
      <Notice
        tone="warning"
        icon={CalendarClock}
        title={t('editor.list.nextWeekUnpublishedTitle')}
        message={t('editor.list.nextWeekUnpublished', { date })}
      />
    );
  }
  return null;
};
