import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { SelectionMark } from '../../shared/ui/SelectionMark';

type CorrectMarkProps = { kind: 'radio' | 'checkbox'; isCorrect: boolean };

export const CorrectMark = ({ kind, isCorrect }: CorrectMarkProps): ReactElement => (
  <SelectionMark
    kind={kind}
    icon={Check}
    isSelected={isCorrect}
    color={isCorrect ? 'successText' : 'iconMuted'}
  />
);
