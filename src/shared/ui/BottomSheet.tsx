import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING } from '../tokens/layout';
import { createStyleHook } from '../tokens/useColors';
import { AppText } from './AppText';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.transition };

export const IsInBottomSheetContext = createContext(false);

type BottomSheetProps = PropsWithChildren<{ isOpen: boolean; title: string; onClose: () => void }>;

/**
 * `children` render in a portal, only while the sheet is open. Keep an input's state in a component
 * among them: state held by the caller reaches the portal a render late and drops characters.
 */
export const BottomSheet = ({
  isOpen,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  // The portal is above the navigator, so the sheet would cover a screen opened over its own.
  const isVisible = useIsFocused() && isOpen;

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal?.dismiss();
      return true;
    });
    return () => {
      backSubscription.remove();
      Keyboard.dismiss();
      // Dismissing a modal that a gesture has already closed would block its next presentation.
      if (isPresentedRef.current) {
        modal?.dismiss();
      }
    };
  }, [isVisible]);

  const handleDismiss = (): void => {
    isPresentedRef.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SPACING.gap}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.card) }]}
        >
          <AppText role="heading" variant="heading" align="center" style={styles.title}>
            {title}
          </AppText>
          <IsInBottomSheetContext value>{children}</IsInBottomSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

/** VoiceOver ignores only the siblings of a modal view, and this one is a sibling of the navigator. */
const Container = ({ children }: PropsWithChildren): ReactElement => {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
};

const Backdrop = ({ style, ...props }: BottomSheetBackdropProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.dismiss')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
};

const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};

const Handle = (): ReactElement => {
  const styles = useStyles();
  return <View style={styles.handle} />;
};

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    backdrop: { backgroundColor: colors.backdrop },
    background: {
      borderTopLeftRadius: RADII.control,
      borderTopRightRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: 10,
      borderRadius: RADII.full,
      backgroundColor: colors.track,
    },
    content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
    title: { paddingBottom: 4 },
  }),
);
