import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isUrlRejected } from '../../features/editor/checklist';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { BibEntryDraft } from '../../shared/api/generated/api.schemas';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Footer } from '../../shared/ui/Footer';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { BibEntryCard } from './BibEntryCard';
import { SaveNotices } from './SaveNotices';

const BLANK_ENTRY: BibEntryDraft = { citation: '', sourceLabel: '', url: '' };

export const BibliographyTab = ({
  editor: { draft, contents, edits, updateContent },
}: {
  editor: ThemeEditor;
}): ReactElement => {
  const { t } = useTranslation();
  const [addedIndex, setAddedIndex] = useState<number>();
  const entries = contents.sheet.bibliography;

  const changeEntries = (bibliography: BibEntryDraft[]): void =>
    updateContent('sheet', (sheet) => ({ ...sheet, bibliography }));
  const addEntry = (): void => {
    setAddedIndex(entries.length);
    changeEntries([...entries, BLANK_ENTRY]);
  };

  return (
    <>
      <ScrollContent>
        <SaveNotices edits={edits} />
        {entries.length === 0 && (
          <EmptyState
            icon={Library}
            hue="teal"
            title={t('editor.reference.emptyTitle')}
            message={t('editor.reference.emptyMessage')}
          />
        )}
        {entries.map((entry, index) => (
          <BibEntryCard
            key={index}
            entry={entry}
            index={index}
            autoFocus={index === addedIndex}
            isUrlInvalid={isUrlRejected(draft, entry.url)}
            onChange={(changes) =>
              changeEntries(
                entries.map((other) => (other === entry ? { ...entry, ...changes } : other)),
              )
            }
            onRemove={() => changeEntries(entries.filter((other) => other !== entry))}
          />
        ))}
      </ScrollContent>
      <Footer>
        <Button
          variant="tinted"
          icon={Plus}
          label={t('editor.reference.add')}
          isDisabled={entries.length >= draft.limits.maxBibEntryCount}
          onPress={addEntry}
        />
      </Footer>
    </>
  );
};
