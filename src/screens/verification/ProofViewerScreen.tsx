import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProofImageQuery } from '../../features/verification/queueQueries';
import type { ScreenProps } from '../../shared/navigation/routes';
import { NavigationBar } from '../../shared/ui/NavigationBar';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../shared/ui/Skeleton';
import { ZoomableImage } from '../../widgets/verification/ZoomableImage';

export const ProofViewerScreen = ({ route }: ScreenProps<'ProofViewer'>): ReactElement => {
  const { t } = useTranslation();
  const { submissionId, displayName } = route.params;
  const proofQuery = useProofImageQuery(submissionId);

  return (
    <Screen>
      <NavigationBar title={displayName} dismissKind="close" />
      <QueryView
        query={proofQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={300} />
          </Skeleton>
        }
        errorTitle={t('verification.review.proofFailed')}
      >
        {({ dataUri }) => (
          <ZoomableImage
            uri={dataUri}
            label={t('verification.review.proof', { name: displayName })}
          />
        )}
      </QueryView>
    </Screen>
  );
};
