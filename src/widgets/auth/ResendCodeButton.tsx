import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { TextButton } from '../../shared/ui/TextButton';
import { showErrorToast, showToast } from '../../shared/ui/toast';

/** A new code invalidates the previous one, so that one first gets time to arrive. */
const RESEND_DELAY_MS = 30_000;
const SECOND_MS = 1000;

export const ResendCodeButton = ({
  sendCode,
}: {
  sendCode: () => Promise<unknown>;
}): ReactElement => {
  const { t } = useTranslation();
  // Timestamps, not a counter, because timers pause while the user is in the mail app.
  const [nowMs, setNowMs] = useState(Date.now);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const seconds = Math.ceil((sentAtMs + RESEND_DELAY_MS - nowMs) / SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const resendCode = (): void => {
    setSentAtMs(nowMs);
    sendCode().then(
      () => showToast(t('auth.code.resent')),
      (error) => {
        setSentAtMs(0);
        showErrorToast(error);
      },
    );
  };

  if (seconds > 0) {
    return (
      <AppText variant="label" color="textSecondary" align="center" style={styles.countdown}>
        {t('auth.code.resendLater', { seconds })}
      </AppText>
    );
  }
  return <TextButton label={t('auth.code.resend')} onPress={resendCode} />;
};

const styles = StyleSheet.create({
  // The same height as the button that replaces it.
  countdown: { paddingVertical: 12 },
});
