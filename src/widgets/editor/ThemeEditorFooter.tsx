import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DRAFT_PARTS } from '../../features/editor/localEdits';
import { useEditorNavigation } from '../../features/editor/useEditorNavigation';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { DraftPart } from '../../shared/api/generated/api.schemas';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { Button } from '../../shared/ui/Button';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Footer } from '../../shared/ui/Footer';
import { RowGroup } from '../../shared/ui/RowGroup';
import { PartRow } from './PartRow';
import { PublishForm } from './PublishForm';

export const ThemeEditorFooter = ({ editor }: { editor: ThemeEditor }): ReactElement => {
  const { t } = useTranslation();
  const { draft, contents, edits } = editor;
  const { openPreview } = useEditorNavigation(editor);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [isPublishOpen, setIsPublishOpen] = useState(false);

  const previewPart = (part: DraftPart): void => {
    setIsPreviewOpen(false);
    openPreview(part);
  };

  return (
    <Footer followsKeyboard={false}>
      <EqualColumns>
        <Button
          variant="secondary"
          icon={Eye}
          label={t('editor.preview.title')}
          onPress={() => setIsPreviewOpen(true)}
        />
        <Button
          label={t('editor.publish.action')}
          isDisabled={!draft.canPublish || edits.length > 0}
          onPress={() => setIsPublishOpen(true)}
        />
      </EqualColumns>
      <BottomSheet
        isOpen={isPreviewOpen}
        title={t('editor.preview.asLearner')}
        onClose={() => setIsPreviewOpen(false)}
      >
        <RowGroup>
          {DRAFT_PARTS.map((part) => (
            <PartRow key={part} contents={contents} part={part} onPress={() => previewPart(part)} />
          ))}
        </RowGroup>
      </BottomSheet>
      <BottomSheet
        isOpen={isPublishOpen}
        title={t('editor.publish.title')}
        onClose={() => setIsPublishOpen(false)}
      >
        <PublishForm initialDraft={draft} onClose={() => setIsPublishOpen(false)} />
      </BottomSheet>
    </Footer>
  );
};
