import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StorePlan } from '../../shared/services/Billing';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { SelectionMark } from '../../shared/ui/SelectionMark';
import { Touchable } from '../../shared/ui/Touchable';

export const PLAN_OPTION_HEIGHT = 72;

type PlanOptionProps = {
  storePlan: StorePlan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export const PlanOption = ({
  storePlan: { plan, displayPrice },
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark kind="radio" isSelected={isSelected} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="bodyMedium">{t(`subscription.plan.${plan}`)}</AppText>
          {savingPercent > 0 && (
            <Chip
              tone="success"
              label={t('subscription.paywall.saving', { percent: savingPercent })}
            />
          )}
          <AppText variant="bodyBold" style={styles.trailing}>
            {displayPrice}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {t(`subscription.paywall.description.${plan}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.period}>
            {t(`subscription.paywall.period.${plan}`)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    option: {
      minHeight: PLAN_OPTION_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
    text: { flex: 1 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    trailing: { marginLeft: 'auto' },
    period: { alignSelf: 'flex-start' },
  }),
);
