import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useIsAnyDecisionPending,
  useReportDecisionMutation,
} from '../../features/moderation/moderationQueries';
import type { ReportedPost, ReportState } from '../../shared/api/generated/api.schemas';
import { Button, type ButtonProps } from '../../shared/ui/Button';
import { EqualColumns } from '../../shared/ui/EqualColumns';

export const DecisionButtons = ({ post }: { post: ReportedPost }): ReactElement => {
  const { t } = useTranslation();
  const decisionMutation = useReportDecisionMutation(post.id);
  const { isPending, variables: pendingState } = decisionMutation;
  const isAnyDecisionPending = useIsAnyDecisionPending();

  const getDecisionProps = (state: ReportState): Omit<ButtonProps, 'label'> => {
    const isLoading = isPending && pendingState === state;
    return {
      isLoading,
      isDisabled: isAnyDecisionPending && !isLoading,
      onPress: () => decisionMutation.mutate(state),
    };
  };

  if (post.state !== 'open') {
    return (
      <Button
        variant="tinted"
        icon={Undo}
        label={t(`moderation.undo.${post.state}`)}
        {...getDecisionProps('open')}
      />
    );
  }
  return (
    <EqualColumns>
      <Button
        variant="secondary"
        label={t('moderation.dismiss')}
        {...getDecisionProps('dismissed')}
      />
      <Button
        variant="dangerTinted"
        icon={EyeOff}
        label={t('moderation.hide')}
        {...getDecisionProps('hidden')}
      />
    </EqualColumns>
  );
};
