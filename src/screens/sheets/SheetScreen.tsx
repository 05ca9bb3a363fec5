import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '../../features/sheets/useSheet';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import type { ScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { SavedCopyNotice } from '../../shared/ui/SavedCopyNotice';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { BookmarkButton } from '../../widgets/sheets/BookmarkButton';
import { SheetArticle } from '../../widgets/sheets/SheetArticle';
import { SheetSkeleton } from '../../widgets/sheets/SheetSkeleton';
import { ThemeLinks } from '../../widgets/sheets/ThemeLinks';

export const SheetScreen = ({ navigation, route }: ScreenProps<'Sheet'>): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sheet, error, refetch } = useSheet(route.params.themeId);

  const renderPlaceholder = (): ReactElement => {
    if (sheet === null) {
      return (
        <EmptyState
          icon={FileX}
          hue="orange"
          title={t('sheets.sheet.withdrawnTitle')}
          message={t('sheets.sheet.withdrawnMessage')}
          action={{ label: t('sheets.sheet.goBack'), onPress: navigation.goBack }}
        />
      );
    }
    if (error) {
      const title = t(isOnline ? 'sheets.sheet.loadFailed' : 'sheets.sheet.notSaved');
      return <ErrorState title={title} error={error} onRetry={refetch} />;
    }
    return <SheetSkeleton />;
  };

  return (
    <Screen>
      <NavigationBar
        title={t('sheets.sheet.title')}
        trailing={sheet && <BookmarkButton sheet={sheet} />}
      />
      {sheet ? (
        <ScrollContent refetch={refetch}>
          <SavedCopyNotice
            message={t('sheets.sheet.unconfirmedCopy')}
            error={error}
            onRetry={refetch}
          />
          <SheetArticle {...sheet} />
          <ThemeLinks themeId={sheet.themeId} themeTitle={sheet.title} />
        </ScrollContent>
      ) : (
        <ScrollContent isPanel>{renderPlaceholder()}</ScrollContent>
      )}
    </Screen>
  );
};
