import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../shared/ui/IconButton';
import { TextField } from '../../shared/ui/TextField';

type PointsFieldProps = { points: number; maxPoints: number; onChange: (points: number) => void };

/** An empty field is 0 points, which a draft allows and the checklist reports. */
export const PointsField = ({ points, maxPoints, onChange }: PointsFieldProps): ReactElement => {
  const { t } = useTranslation();
  const changeText = (text: string): void => {
    if (/^\d*$/.test(text)) {
      onChange(Math.min(Number(text), maxPoints));
    }
  };

  return (
    <TextField
      label={t('editor.question.points')}
      hint={t('editor.question.pointsHint', { maxPoints })}
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      value={points === 0 ? '' : String(points)}
      onChangeText={changeText}
      trailing={
        <>
          <IconButton
            icon={Minus}
            label={t('editor.question.fewerPoints')}
            color="accentText"
            isDisabled={points <= 1}
            onPress={() => onChange(points - 1)}
          />
          <IconButton
            icon={Plus}
            label={t('editor.question.morePoints')}
            color="accentText"
            isDisabled={points >= maxPoints}
            onPress={() => onChange(points + 1)}
          />
        </>
      }
    />
  );
};
