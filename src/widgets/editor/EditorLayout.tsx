import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalEdit } from '../../features/editor/localEdits';
import { type ThemeEditor, useThemeEditor } from '../../features/editor/useThemeEditor';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { ErrorState } from '../../shared/ui/ErrorState';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { Screen } from '../../shared/ui/Screen';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../shared/ui/Skeleton';

type EditorLayoutProps = {
  themeId: string;
  title: string;
  hasSaveStatus?: boolean;
  children: (editor: ThemeEditor) => ReactNode;
};

/** The frame of every screen that edits a theme: title, save status, loading and failed states. */
export const EditorLayout = ({
  themeId,
  title,
  hasSaveStatus = true,
  children,
}: EditorLayoutProps): ReactElement => {
  const { t } = useTranslation();
  const { query, editor } = useThemeEditor(themeId);

  return (
    <Screen>
      <NavigationBar
        title={title}
        trailing={editor && hasSaveStatus && <SaveStatus edits={editor.edits} />}
      />
      {editor ? (
        children(editor)
      ) : (
        <ScrollContent>
          {query.error ? (
            <ErrorState
              title={t('editor.theme.failed')}
              error={query.error}
              onRetry={query.refetch}
            />
          ) : (
            <EditorSkeleton />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
};

const SaveStatus = ({ edits }: { edits: LocalEdit[] }): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isStalled = edits.some(({ failure }) => failure !== undefined || !isOnline);
  const status = edits.length > 0 ? 'saving' : 'saved';
  useAnnouncement(isStalled ? t('editor.save.unsaved') : undefined);

  return (
    <AppText
      variant="caption"
      color={isStalled ? 'warningText' : 'textSecondary'}
      maxFontSizeMultiplier={1.5}
      style={styles.status}
    >
      {t(`editor.save.${isStalled ? 'unsaved' : status}`)}
    </AppText>
  );
};

const EditorSkeleton = (): ReactElement => (
  <Skeleton>
    <Card>
      <SkeletonBlock width={56} height={24} />
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width="50%" />
    </Card>
    <Card>
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </Card>
  </Skeleton>
);

const styles = StyleSheet.create({
  status: { paddingHorizontal: 4 },
});
