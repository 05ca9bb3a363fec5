import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThemeStatus } from '../../shared/api/generated/api.schemas';
import type { Tone } from '../../shared/tokens/colors';
import { Chip } from '../../shared/ui/Chip';

const STATUS_TONES: Record<ThemeStatus, Tone> = {
  draft: 'neutral',
  scheduled: 'accent',
  published: 'success',
  revising: 'warning',
  withdrawn: 'danger',
};

export const ThemeStatusChip = ({ status }: { status: ThemeStatus }): ReactElement => {
  const { t } = useTranslation();
  return <Chip label={t(`editor.status.${status}`)} tone={STATUS_TONES[status]} />;
};
