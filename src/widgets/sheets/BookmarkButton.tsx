import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookmark } from '../../features/sheets/useBookmark';
import type { Sheet } from '../../shared/api/generated/api.schemas';
import { IconButton } from '../../shared/ui/IconButton';

export const BookmarkButton = ({ sheet }: { sheet: Sheet }): ReactElement => {
  const { t } = useTranslation();
  const { isBookmarked, toggleBookmark } = useBookmark(sheet);
  return (
    <IconButton
      icon={Bookmark}
      label={t(isBookmarked ? 'sheets.sheet.removeBookmark' : 'sheets.sheet.addBookmark')}
      color={isBookmarked ? 'accent' : 'textSecondary'}
      fill={isBookmarked ? 'accent' : undefined}
      onPress={toggleBookmark}
    />
  );
};
