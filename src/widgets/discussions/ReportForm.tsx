import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReportMutation } from '../../features/discussions/postMutations';
import { ReportReason } from '../../shared/api/generated/api.schemas';
import { Button } from '../../shared/ui/Button';
import { EqualColumns } from '../../shared/ui/EqualColumns';
import { ErrorNotice } from '../../shared/ui/ErrorNotice';
import { ListRow } from '../../shared/ui/ListRow';
import { SelectionMark } from '../../shared/ui/SelectionMark';

const REASONS = Object.values(ReportReason);

type ReportFormProps = { postId: string; onClose: () => void };

export const ReportForm = ({ postId, onClose }: ReportFormProps): ReactElement => {
  const { t } = useTranslation();
  const reportMutation = useReportMutation();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();

  const sendReport = (): void => {
    if (selectedReason) {
      reportMutation.mutate({ postId, reason: selectedReason }, { onSuccess: onClose });
    }
  };

  return (
    <>
      <View role="radiogroup" aria-label={t('discussions.report.title')}>
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            leading={<SelectionMark kind="radio" isSelected={reason === selectedReason} />}
            title={t(`discussions.report.reason.${reason}`)}
            subtitle={t(`discussions.report.reasonHint.${reason}`)}
            hasChevron={false}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <ErrorNotice error={reportMutation.error} />
      <EqualColumns>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={t('discussions.report.send')}
          isDisabled={!selectedReason}
          isLoading={reportMutation.isPending}
          onPress={sendReport}
        />
      </EqualColumns>
    </>
  );
};
