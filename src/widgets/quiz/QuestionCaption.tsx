import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../shared/tokens/layout';
import { AppText } from '../../shared/ui/AppText';

type QuestionCaptionProps = { questionIndex: number; questionCount: number; action?: ReactNode };

export const QuestionCaption = ({
  questionIndex,
  questionCount,
  action,
}: QuestionCaptionProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {t('quiz.player.position', { number: questionIndex + 1, total: questionCount })}
      </AppText>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 4,
  },
});
