import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { PartStatus } from '../../features/editor/checklist';
import { describePartSize, getPartName } from '../../features/editor/editorText';
import type { DraftContents, DraftPart } from '../../shared/api/generated/api.schemas';
import type { Tone } from '../../shared/tokens/colors';
import { Chip } from '../../shared/ui/Chip';
import { ListRow } from '../../shared/ui/ListRow';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';
import { QuizBadge } from '../themes/QuizBadge';

type PartRowProps = {
  contents: DraftContents;
  part: DraftPart;
  status?: PartStatus;
  onPress: () => void;
};

const STATUS_TONES: Record<PartStatus, Tone> = {
  unsaved: 'warning',
  published: 'neutral',
  approved: 'success',
  incomplete: 'warning',
  unapproved: 'warning',
};

/** Below this width, in points at the default text size, the badge leaves no room for the title. */
const BADGE_MIN_WIDTH = 360;

export const PartRow = ({ contents, part, status, onPress }: PartRowProps): ReactElement => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const badge =
    part === 'sheet' ? <ShapeBadge hue="teal" icon={BookOpen} /> : <QuizBadge kind={part} />;

  return (
    <ListRow
      leading={(!status || width / fontScale >= BADGE_MIN_WIDTH) && badge}
      title={getPartName(part)}
      subtitle={describePartSize(contents, part)}
      trailing={
        status && <Chip label={t(`editor.partStatus.${status}`)} tone={STATUS_TONES[status]} />
      }
      onPress={onPress}
    />
  );
};
