import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Subscript from 'lucide-react-native/icons/subscript';
import Superscript from 'lucide-react-native/icons/superscript';
import Table from 'lucide-react-native/icons/table';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';

import {
  applyMarkdownFormat,
  type MarkdownFormat,
  type TextSelection,
} from '../../features/editor/markdownFormatting';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import { useUntrimmedText } from '../../features/editor/useUntrimmedText';
import { TEXT_LIMITS } from '../../shared/api/generated/textLimits';
import { SPACING } from '../../shared/tokens/layout';
import { Divider } from '../../shared/ui/Divider';
import { Footer } from '../../shared/ui/Footer';
import { IconButton } from '../../shared/ui/IconButton';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { ClinicalTextField } from './ClinicalTextField';
import { SaveNotices } from './SaveNotices';

const FORMAT_BUTTONS: { format: MarkdownFormat; icon: LucideIcon }[] = [
  { format: 'heading', icon: Heading },
  { format: 'bold', icon: Bold },
  { format: 'bulletedList', icon: List },
  { format: 'numberedList', icon: ListOrdered },
  { format: 'warning', icon: TriangleAlert },
  { format: 'table', icon: Table },
  { format: 'superscript', icon: Superscript },
  { format: 'subscript', icon: Subscript },
  { format: 'link', icon: Link },
];

/** The sheet's Markdown, with a formatting bar that stays above the keyboard. */
export const SheetTextTab = ({
  editor: { contents, edits, updateContent },
}: {
  editor: ThemeEditor;
}): ReactElement => {
  const { t } = useTranslation();
  const [text, changeText] = useUntrimmedText(contents.sheet.bodyMarkdown, (bodyMarkdown) =>
    updateContent('sheet', (sheet) => ({ ...sheet, bodyMarkdown })),
  );
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>({ start: text.length, end: text.length });
  // The input's selection is controlled only just after formatting, so typing never moves the caret.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  const formatSelection = (format: MarkdownFormat): void => {
    const result = applyMarkdownFormat(format, { text, selection: selectionRef.current });
    inputRef.current?.focus();
    changeText(result.text);
    selectionRef.current = result.selection;
    setRequestedSelection(result.selection);
  };

  return (
    <>
      <ScrollContent isPanel contentContainerStyle={styles.content}>
        <SaveNotices edits={edits} />
        <ClinicalTextField
          ref={inputRef}
          isLabelHidden
          label={t('editor.sheet.body')}
          placeholder={t('editor.sheet.bodyPlaceholder')}
          hint={t('editor.sheet.bodyHint')}
          limits={TEXT_LIMITS.SheetMarkdown}
          minLineCount={12}
          value={text}
          selection={requestedSelection}
          onChangeText={(newText) => {
            setRequestedSelection(undefined);
            changeText(newText);
          }}
          onSelectionChange={({ nativeEvent }) => {
            setRequestedSelection(undefined);
            selectionRef.current = nativeEvent.selection;
          }}
        />
      </ScrollContent>
      <Divider />
      <Footer isUnderPanel>
        <ScrollView
          horizontal
          role="toolbar"
          aria-label={t('editor.sheet.formatting')}
          keyboardShouldPersistTaps="always"
          persistentScrollbar
          style={styles.toolbar}
        >
          {FORMAT_BUTTONS.map(({ format, icon }) => (
            <IconButton
              key={format}
              icon={icon}
              label={t(`editor.sheet.format.${format}`)}
              onPress={() => formatSelection(format)}
            />
          ))}
        </ScrollView>
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.gutter },
  toolbar: { marginHorizontal: -SPACING.gutter, marginVertical: -8 },
});
