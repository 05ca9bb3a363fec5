import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPartStatus, hasUnpublishedChanges } from '../../features/editor/checklist';
import { DRAFT_PARTS } from '../../features/editor/localEdits';
import { useEditorNavigation } from '../../features/editor/useEditorNavigation';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { ScreenProps } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { EditorLayout } from '../../widgets/editor/EditorLayout';
import { PartRow } from '../../widgets/editor/PartRow';
import { PublishChecklist } from '../../widgets/editor/PublishChecklist';
import { SaveNotices } from '../../widgets/editor/SaveNotices';
import { ThemeEditorFooter } from '../../widgets/editor/ThemeEditorFooter';
import { ThemeRemovalActions } from '../../widgets/editor/ThemeRemovalActions';
import { ThemeSummaryCard } from '../../widgets/editor/ThemeSummaryCard';

export const ThemeEditorScreen = ({ route }: ScreenProps<'ThemeEditor'>): ReactElement => {
  const { t } = useTranslation();
  return (
    <EditorLayout themeId={route.params.themeId} title={t('editor.theme.title')}>
      {(editor) => <ThemeOverview editor={editor} />}
    </EditorLayout>
  );
};

const ThemeOverview = ({ editor }: { editor: ThemeEditor }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, contents, edits, refetchDraft } = editor;
  const { openPart } = useEditorNavigation(editor);

  return (
    <>
      <ScrollContent refetch={refetchDraft}>
        <SaveNotices edits={edits} />
        <ThemeSummaryCard theme={draft.theme} />
        <SectionLabel>{t('editor.theme.content')}</SectionLabel>
        <RowGroup>
          {DRAFT_PARTS.map((part) => (
            <PartRow
              key={part}
              contents={contents}
              part={part}
              status={getPartStatus(editor, part)}
              onPress={() => openPart(part)}
            />
          ))}
        </RowGroup>
        {hasUnpublishedChanges(editor) && <PublishChecklist editor={editor} />}
        {draft.theme.isReleased && (
          <RowGroup>
            <ListRow
              icon={ChartColumn}
              title={t('editor.theme.statistics')}
              onPress={() => navigation.navigate('QuestionStatistics', { themeId: draft.theme.id })}
            />
          </RowGroup>
        )}
        <ThemeRemovalActions editor={editor} />
      </ScrollContent>
      <ThemeEditorFooter editor={editor} />
    </>
  );
};
