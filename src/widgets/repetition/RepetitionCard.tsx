import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriberNavigation } from '../../features/account/useSubscriberNavigation';
import { describeDueQuestions } from '../../features/repetition/repetitionText';
import type { RepetitionSummary } from '../../shared/api/generated/api.schemas';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';

/** Renders nothing while no question is due. */
export const RepetitionCard = ({
  summary,
}: {
  summary: RepetitionSummary | undefined;
}): ReactElement | null => {
  const { t } = useTranslation();
  const { isLocked, openRoute } = useSubscriberNavigation();
  if (!summary?.dueCount) {
    return null;
  }

  return (
    <RowGroup>
      <ListRow
        leading={<ShapeBadge hue="teal" shape="circle" icon={Repeat} />}
        title={t('repetition.title')}
        subtitle={describeDueQuestions(summary)}
        trailing={isLocked && <Chip tone="neutral" icon={Lock} label={t('quiz.action.locked')} />}
        hasChevron={!isLocked}
        onPress={() => openRoute('Repetition', undefined)}
      />
    </RowGroup>
  );
};
