import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SheetEditorTab } from '../../shared/navigation/editorRoutes';
import type { ScreenProps } from '../../shared/navigation/routes';
import { SPACING } from '../../shared/tokens/layout';
import { SegmentedTabs } from '../../shared/ui/SegmentedTabs';
import { BibliographyTab } from '../../widgets/editor/BibliographyTab';
import { EditorLayout } from '../../widgets/editor/EditorLayout';
import { SheetPreviewTab } from '../../widgets/editor/SheetPreviewTab';
import { SheetTextTab } from '../../widgets/editor/SheetTextTab';

const TABS: SheetEditorTab[] = ['text', 'bibliography', 'preview'];

const TAB_COMPONENTS = {
  text: SheetTextTab,
  bibliography: BibliographyTab,
  preview: SheetPreviewTab,
};

export const SheetEditorScreen = ({
  navigation,
  route,
}: ScreenProps<'SheetEditor'>): ReactElement => {
  const { t } = useTranslation();
  const { themeId, tab } = route.params;
  const TabContent = TAB_COMPONENTS[tab];

  return (
    <EditorLayout themeId={themeId} title={t('editor.sheet.title')}>
      {(editor) => (
        <>
          <View style={styles.tabs}>
            <SegmentedTabs
              segments={TABS.map((value) => ({ value, label: t(`editor.sheet.tab.${value}`) }))}
              value={tab}
              onChange={(value) => navigation.setParams({ tab: value })}
            />
          </View>
          <TabContent editor={editor} />
        </>
      )}
    </EditorLayout>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
