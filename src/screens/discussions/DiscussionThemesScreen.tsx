import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../shared/ui/Screen';
import { TabTitle } from '../../shared/ui/TabTitle';
import { DiscussionGate } from '../../widgets/discussions/DiscussionGate';
import { DiscussionThemeList } from '../../widgets/discussions/DiscussionThemeList';

export const DiscussionThemesScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabTitle title={t('common.tabs.Discussions')} />
      <DiscussionGate>
        <DiscussionThemeList />
      </DiscussionGate>
    </Screen>
  );
};
