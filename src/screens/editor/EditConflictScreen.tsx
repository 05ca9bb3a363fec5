import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAttribution } from '../../features/editor/editorText';
import type { ConflictVersion, ThemeEditor } from '../../features/editor/useThemeEditor';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Footer } from '../../shared/ui/Footer';
import { Notice } from '../../shared/ui/Notice';
import { ScrollContent } from '../../shared/ui/ScrollContent';
import { SegmentedTabs } from '../../shared/ui/SegmentedTabs';
import { ConflictContent } from '../../widgets/editor/ConflictContent';
import { EditorLayout } from '../../widgets/editor/EditorLayout';

const VERSIONS: ConflictVersion[] = ['local', 'server'];

/** Shows this phone's version of a part beside another trainer's, and keeps the one on screen. */
export const EditConflictScreen = ({
  navigation,
  route,
}: ScreenProps<'EditConflict'>): ReactElement => {
  const { t } = useTranslation();
  const { themeId, part } = route.params;
  const [version, setVersion] = useState<ConflictVersion>('local');

  const renderVersion = ({ draft, contents, resolveConflict }: ThemeEditor): ReactElement => {
    const isLocal = version === 'local';
    const { lastEdit } = draft.states[part];
    const keepVersion = (): void => {
      resolveConflict(part, version);
      navigation.goBack();
    };

    return (
      <>
        <ScrollContent>
          <SegmentedTabs
            segments={VERSIONS.map((value) => ({
              value,
              label: t(`editor.conflict.tab.${value}`),
            }))}
            value={version}
            onChange={setVersion}
          />
          <Notice
            tone="warning"
            title={
              lastEdit && !isLocal
                ? t('editor.conflict.editedBy', { attribution: describeAttribution(lastEdit) })
                : undefined
            }
            message={t(`editor.conflict.consequence.${version}`)}
          />
          <ConflictContent
            part={part}
            contents={isLocal ? contents : draft.contents}
            otherContents={isLocal ? draft.contents : contents}
          />
        </ScrollContent>
        <Footer>
          <Button label={t(`editor.conflict.keep.${version}`)} onPress={keepVersion} />
        </Footer>
      </>
    );
  };

  return (
    <EditorLayout themeId={themeId} title={t('editor.conflict.title')} hasSaveStatus={false}>
      {renderVersion}
    </EditorLayout>
  );
};
