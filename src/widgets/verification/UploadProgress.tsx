import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';

/** `progress` runs from 0 to 1. */
export const UploadProgress = ({ progress }: { progress: number }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const label = t('verification.setup.uploading');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.captions}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="labelBold" color="accentText">
          {t('verification.setup.percent', { percent })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    container: { gap: 6, paddingHorizontal: SPACING.card },
    captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    track: { borderRadius: RADII.full, backgroundColor: colors.track },
    fill: { height: 6, borderRadius: RADII.full, backgroundColor: colors.accent },
  }),
);
