import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetFilter } from '../../features/sheets/useSheetList';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { EmptyState } from '../../shared/ui/EmptyState';

type EmptySheetListProps = { filter: SheetFilter; onShowAll: () => void; onRetry: () => void };

export const EmptySheetList = ({
  filter: { searchText, bookmarkedOnly },
  onShowAll,
  onRetry,
}: EmptySheetListProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (searchText !== '') {
    const titleKey = bookmarkedOnly ? 'noBookmarkMatchTitle' : 'noMatchTitle';
    const searchAllAction = { label: t('sheets.list.searchAll'), onPress: onShowAll };
    return (
      <EmptyState
        icon={SearchX}
        hue="indigo"
        title={t(`sheets.list.${titleKey}`, { text: searchText })}
        message={t(isOnline ? 'sheets.list.noMatchMessage' : 'sheets.list.noSavedMatchMessage')}
        action={bookmarkedOnly ? searchAllAction : undefined}
      />
    );
  }
  if (bookmarkedOnly) {
    return (
      <EmptyState
        icon={Bookmark}
        title={t('sheets.list.noBookmarksTitle')}
        message={t('sheets.list.noBookmarksMessage')}
        action={{ label: t('sheets.list.showAll'), onPress: onShowAll }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        hue="indigo"
        title={t('sheets.list.nothingSavedTitle')}
        message={t('sheets.list.nothingSavedMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      icon={BookOpen}
      title={t('sheets.list.emptyTitle')}
      message={t('sheets.list.emptyMessage')}
      action={{ label: t('sheets.list.checkAgain'), onPress: onRetry }}
    />
  );
};
