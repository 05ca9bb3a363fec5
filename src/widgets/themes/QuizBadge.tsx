import Layers from 'lucide-react-native/icons/layers';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import type { QuizKind } from '../../shared/api/generated/api.schemas';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';

export const QuizBadge = ({ kind }: { kind: QuizKind }): ReactElement =>
  kind === 'synthesis' ? (
    <ShapeBadge hue="indigo" icon={Layers} />
  ) : (
    <ShapeBadge hue="blue" icon={Stethoscope} />
  );
