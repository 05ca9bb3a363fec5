import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDecisionMutation } from '../../features/verification/useDecisionMutation';
import type { PendingSubmission } from '../../shared/api/generated/api.schemas';
import { useDoubleTapGuard } from '../../shared/hooks/useDoubleTapGuard';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { Button, type ButtonProps } from '../../shared/ui/Button';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { Footer } from '../../shared/ui/Footer';
import { RejectionForm } from './RejectionForm';

type DecisionFooterProps = {
  submission: PendingSubmission;
  isProofVisible: boolean;
  /** Called once the submission has left the queue. */
  onDequeued: () => void;
};

export const DecisionFooter = ({
  submission,
  isProofVisible,
  onDequeued,
}: DecisionFooterProps): ReactElement => {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const closeSheet = (): void => setIsRejecting(false);
  const { mutate, isPending } = useDecisionMutation(submission, () => {
    closeSheet();
    onDequeued();
  });

  return (
    <>
      <Footer followsKeyboard={false}>
        <EqualColumns>
          <Button
            variant="dangerTinted"
            label={t('verification.review.reject')}
            isDisabled={isPending}
            onPress={() => setIsRejecting(true)}
          />
          <ApproveButton
            key={submission.id}
            isDisabled={!isProofVisible}
            isLoading={isPending}
            onPress={() => mutate({ outcome: 'approved' })}
          />
        </EqualColumns>
      </Footer>
      <BottomSheet
        isOpen={isRejecting}
        title={t('verification.rejection.title')}
        onClose={closeSheet}
      >
        <RejectionForm
          key={submission.id}
          submission={submission}
          isPending={isPending}
          onSubmit={(reason) => mutate({ outcome: 'rejected', reason })}
          onCancel={closeSheet}
        />
      </BottomSheet>
    </>
  );
};

/** Mounted once per submission, so that a double tap cannot approve the next one. */
const ApproveButton = ({
  isDisabled,
  ...buttonProps
}: Omit<ButtonProps, 'label'>): ReactElement => {
  const { t } = useTranslation();
  const isGuarded = useDoubleTapGuard();
  return (
    <Button
      {...buttonProps}
      label={t('verification.review.approve')}
      isDisabled={isDisabled || isGuarded}
    />
  );
};
