import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPartStatus } from '../../features/editor/checklist';
import { describeChecklistItem, getPartName } from '../../features/editor/editorText';
import { DRAFT_PARTS } from '../../features/editor/localEdits';
import { useEditorNavigation } from '../../features/editor/useEditorNavigation';
import type { ThemeEditor } from '../../features/editor/useThemeEditor';
import type { ChecklistItem, DraftPart } from '../../shared/api/generated/api.schemas';
import { SIZES } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { SectionLabel } from '../../shared/ui/SectionLabel';
import { Touchable } from '../../shared/ui/Touchable';

const ROW_ICONS = {
  passed: { icon: CircleCheck, color: 'successText' },
  blocker: { icon: CircleAlert, color: 'warningText' },
  warning: { icon: Info, color: 'accentText' },
} as const;

export const PublishChecklist = ({ editor }: { editor: ThemeEditor }): ReactElement => {
  const { t } = useTranslation();
  const { openPart, openChecklistItem } = useEditorNavigation(editor);
  const { blockers, warnings } = editor.draft.checklist;

  const renderPart = (part: DraftPart): ReactElement | null => {
    const status = getPartStatus(editor, part);
    if (status === 'incomplete' || status === 'unapproved') {
      return null;
    }
    const text = t(`editor.checklist.${status}`, { part: getPartName(part) });
    return status === 'unsaved' ? (
      <ChecklistRow key={part} kind="blocker" text={text} onPress={() => openPart(part)} />
    ) : (
      <ChecklistRow key={part} kind="passed" text={text} />
    );
  };

  const renderItem = (item: ChecklistItem, kind: ChecklistRowProps['kind']): ReactElement => {
    const text = describeChecklistItem(item);
    return (
      <ChecklistRow key={text} kind={kind} text={text} onPress={() => openChecklistItem(item)} />
    );
  };

  return (
    <>
      <SectionLabel>{t('editor.checklist.title')}</SectionLabel>
      <Card style={styles.card}>
        {DRAFT_PARTS.map(renderPart)}
        {blockers.map((item) => renderItem(item, 'blocker'))}
        {warnings.map((item) => renderItem(item, 'warning'))}
      </Card>
    </>
  );
};

type ChecklistRowProps = { kind: keyof typeof ROW_ICONS; text: string; onPress?: () => void };

const ChecklistRow = ({ kind, text, onPress }: ChecklistRowProps): ReactElement => {
  const { t } = useTranslation();
  const row = (
    <View style={styles.row}>
      <Icon {...ROW_ICONS[kind]} size={22} strokeWidth={1.75} />
      <View style={styles.text}>
        <AppText variant="label">{text}</AppText>
        {kind === 'warning' && (
          <AppText variant="caption" color="textSecondary">
            {t('editor.checklist.advice')}
          </AppText>
        )}
      </View>
      {onPress && (
        <AppText variant="labelMedium" color="accentText">
          {t('editor.open')}
        </AppText>
      )}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 20, paddingVertical: 8 },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
