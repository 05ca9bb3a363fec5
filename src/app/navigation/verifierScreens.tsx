import { ProofViewerScreen } from '../../screens/verification/ProofViewerScreen';
import { SubmissionReviewScreen } from '../../screens/verification/SubmissionReviewScreen';
import { VerificationQueueScreen } from '../../screens/verification/VerificationQueueScreen';
import { MODAL_OPTIONS, Stack } from './stack';

/** The iOS back gesture would compete with dragging a zoomed image. */
const VIEWER_OPTIONS = { ...MODAL_OPTIONS, gestureEnabled: false };

export const verifierScreens = (
  <Stack.Group>
    <Stack.Screen name="VerificationQueue" component={VerificationQueueScreen} />
    <Stack.Screen name="SubmissionReview" component={SubmissionReviewScreen} />
    <Stack.Screen name="ProofViewer" component={ProofViewerScreen} options={VIEWER_OPTIONS} />
  </Stack.Group>
);
