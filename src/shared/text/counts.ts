/** The server stops a badge's count at this value. */
const MAX_BADGE_COUNT = 100;

export function formatBadgeCount(count: number): string {
  return count < MAX_BADGE_COUNT ? String(count) : `${MAX_BADGE_COUNT - 1}+`;
}
