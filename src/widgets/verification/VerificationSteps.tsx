import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../shared/api/generated/api.schemas';
import { formatRelativeTime } from '../../shared/text/dates';
import type { ColorToken } from '../../shared/tokens/colors';
import { RADII, SIZES, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

/** Shows how far a pending verification has come. */
export const VerificationSteps = ({ submittedAt }: Pick<Account, 'submittedAt'>): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      <Step
        icon={CircleCheck}
        color="successText"
        title={t('verification.waiting.accountCreated')}
      />
      <View style={styles.connector} />
      <Step icon={CircleCheck} color="successText" title={t('verification.waiting.proofSent')}>
        {submittedAt !== null && (
          <AppText variant="caption" color="textSecondary">
            {formatRelativeTime(submittedAt)}
          </AppText>
        )}
      </Step>
      <View style={styles.connector} />
      <Step icon={Clock} color="accentText" title={t('verification.waiting.review')}>
        <AppText variant="chip" color="accentText">
          {t('verification.waiting.inProgress')}
        </AppText>
      </Step>
    </View>
  );
};

type StepProps = PropsWithChildren<{ icon: LucideIcon; color: ColorToken; title: string }>;

const Step = ({ icon, color, title, children }: StepProps): ReactElement => {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <Icon icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="labelMedium">{title}</AppText>
        {children}
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    steps: {
      gap: 2,
      padding: SPACING.card,
      borderRadius: RADII.nested,
      backgroundColor: colors.surfaceMuted,
    },
    step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    text: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.gap,
    },
    connector: {
      width: 2,
      height: 14,
      marginLeft: SIZES.icon / 2 - 1,
      borderRadius: RADII.full,
      backgroundColor: colors.success,
    },
  }),
);
