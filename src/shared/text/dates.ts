import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';

// `parseISO` reads a date without a time in the phone's zone, whereas `new Date` reads it as UTC
// and would show the previous day west of Greenwich.

/** "4 Jan 2027" */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

/** "4 Jan", with the year if it is not the current one. */
export function formatShortDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return isThisYear(date) ? format(date, 'd MMM') : formatDate(isoDate);
}

/** "just now", "20 min ago", "2 h ago", "yesterday", then the date. */
export function formatRelativeTime(isoTimestamp: string): string {
  const date = parseISO(isoTimestamp);
  const minutes = differenceInMinutes(Date.now(), date);
  if (minutes < 1) {
    return i18n.t('common.justNow');
  }
  if (minutes < 60) {
    return i18n.t('common.minutesAgo', { minutes });
  }
  if (isToday(date)) {
    return i18n.t('common.hoursAgo', { hours: Math.floor(minutes / 60) });
  }
  return isYesterday(date) ? i18n.t('common.yesterday') : formatShortDate(isoTimestamp);
}
