import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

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

  return (
    <TextButton
      label={seconds > 0 ? t('auth.code.resendLater', { seconds }) : t('auth.code.resend')}
      isDisabled={seconds > 0}
      onPress={resendCode}
    />
  );
};
