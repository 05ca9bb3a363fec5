import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { EqualColumns } from './EqualColumns';
import { ErrorNotice } from './ErrorNotice';

type ConfirmDialogProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Shown in the dialog, because a toast would appear behind it. */
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}>;

export const ConfirmDialog = ({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isPending = false,
  error = null,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content} bounces={false}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.message}>
            {message}
          </AppText>
          {children}
          <ErrorNotice error={error} />
          <EqualColumns>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isPending}
              onPress={onConfirm}
            />
          </EqualColumns>
        </Card>
      </ScrollView>
    </Modal>
  );
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.gutter,
      paddingVertical: 60,
    },
    dialog: { paddingTop: 24 },
    message: { paddingBottom: 8 },
  }),
);
