import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuizAction } from '../../features/attempts/useQuizEntry';
import { RADII } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';

type QuizStatusProps = { action: QuizAction; isValidated: boolean; isProminent?: boolean };

/** The trailing label of a quiz card. The whole card is the button. */
export const QuizStatus = ({
  action,
  isValidated,
  isProminent = false,
}: QuizStatusProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();

  if (action === 'locked') {
    return <Chip tone="neutral" icon={Lock} label={t('quiz.action.locked')} />;
  }
  if (action === 'retake' && isValidated) {
    return <Chip tone="success" icon={Check} label={t('quiz.validated')} />;
  }
  return (
    <View style={isProminent && styles.prominent}>
      <AppText
        variant={isProminent ? 'button' : 'labelMedium'}
        color={isProminent ? 'onBrand' : 'accentText'}
        maxFontSizeMultiplier={1.3}
      >
        {t(`quiz.action.${action}`)}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    prominent: {
      minWidth: 68,
      alignItems: 'center',
      paddingHorizontal: 14,
      paddingVertical: 12,
      borderRadius: RADII.full,
      backgroundColor: colors.accentSolid,
    },
  }),
);
