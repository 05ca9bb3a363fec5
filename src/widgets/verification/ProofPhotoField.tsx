import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { type ProofPickFailure, useProofPicker } from '../../features/verification/useProofPicker';
import { useServices } from '../../shared/services/environment';
import type { Photo } from '../../shared/services/PhotoPicker';
import { RADII, SPACING } from '../../shared/tokens/layout';
import { createStyleHook } from '../../shared/tokens/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Notice } from '../../shared/ui/Notice';
import { ShapeBadge } from '../../shared/ui/ShapeBadge';
import { showErrorToast } from '../../shared/ui/toast';

type ProofPhotoFieldProps = {
  value: Photo | undefined;
  onChange: (photo: Photo) => void;
  isDisabled: boolean;
};

export const ProofPhotoField = ({
  value,
  onChange,
  isDisabled,
}: ProofPhotoFieldProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickProof, failure } = useProofPicker(onChange);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {t('verification.photo.label')}
      </AppText>
      <View style={styles.frame}>
        <View style={styles.summary}>
          {value ? (
            <Image
              accessible
              aria-label={t('verification.photo.preview')}
              source={{ uri: value.uri }}
              resizeMode="contain"
              style={styles.preview}
            />
          ) : (
            <>
              <ShapeBadge hue="blue" icon={IdCard} />
              <AppText variant="labelMedium" align="center">
                {t('verification.photo.title')}
              </AppText>
            </>
          )}
          <AppText variant="caption" color="textSecondary" align="center">
            {t(value ? 'verification.photo.previewHint' : 'verification.photo.privacy')}
          </AppText>
        </View>
        {failure && <FailureNotice {...failure} />}
        <EqualColumns gap={8}>
          <Button
            variant="tinted"
            icon={Camera}
            label={t(value ? 'verification.photo.retake' : 'verification.photo.camera')}
            isDisabled={isDisabled}
            onPress={() => pickProof('camera')}
          />
          <Button
            variant="tinted"
            icon={ImageIcon}
            label={t(value ? 'verification.photo.replace' : 'verification.photo.library')}
            isDisabled={isDisabled}
            onPress={() => pickProof('library')}
          />
        </EqualColumns>
      </View>
    </View>
  );
};

const FailureNotice = ({ source, cause }: ProofPickFailure): ReactElement => {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  if (cause !== 'permissionDenied') {
    return <Notice tone="danger" message={t(`verification.photo.${cause}`)} />;
  }
  return (
    <Notice
      tone="danger"
      message={t(`verification.photo.permissionDenied.${source}`)}
      action={{
        label: t('verification.photo.openSettings'),
        onPress: () => photoPicker.openSettings().catch(showErrorToast),
      }}
    />
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    label: { paddingHorizontal: SPACING.card },
    frame: {
      gap: SPACING.gap,
      padding: SPACING.gap,
      borderRadius: RADII.card,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.track,
    },
    summary: { alignItems: 'center', gap: 6 },
    preview: {
      width: '100%',
      height: 180,
      borderRadius: RADII.nested,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
