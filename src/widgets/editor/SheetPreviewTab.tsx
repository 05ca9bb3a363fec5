import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheetPreviewQuery } from '../../features/editor/editorQueries';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import { RADII } from '../../shared/tokens/layout';
import { QueryView } from '../../shared/ui/QueryView';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { SheetArticle } from '../sheets/SheetArticle';
import { ApprovalRow } from './ApprovalRow';
import { SaveNotices } from './SaveNotices';

/** The sheet as a learner will read it, under the switch that approves it. */
export const SheetPreviewTab = ({ editor }: { editor: ThemeEditor }): ReactElement => {
  const { t } = useTranslation();
  const { theme, states } = editor.draft;
  const { bodyMarkdown, bibliography } = editor.contents.sheet;
  const previewQuery = useSheetPreviewQuery(bodyMarkdown.trim());
  const lastChange = states.sheet.lastEdit ?? states.sheet.approval;

  return (
    <QueryView
      query={previewQuery}
      errorTitle={t('editor.sheet.previewFailed')}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={66} radius={RADII.card} />
          <SkeletonBlock height={320} radius={RADII.card} />
        </Skeleton>
      }
    >
      {({ bodyHtml }) => (
        <ScrollContent>
          <SaveNotices edits={editor.edits} />
          <RowGroup>
            <ApprovalRow editor={editor} part="sheet" />
          </RowGroup>
          <SheetArticle
            title={theme.title}
            category={theme.category}
            revisedAt={lastChange?.timestamp ?? theme.weekStart}
            bodyHtml={bodyHtml}
            bibliography={bibliography.map((entry) => ({
              ...entry,
              url: entry.url.startsWith('https://') ? entry.url : null,
            }))}
          />
        </ScrollContent>
      )}
    </QueryView>
  );
};
