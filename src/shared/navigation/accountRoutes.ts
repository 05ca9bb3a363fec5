import type { PendingSubmission } from '../api/generated/api.schemas';

export type AccountRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  AccountLoad: undefined;
  ProfileSetup: undefined;
  Waiting: undefined;
  ProofResubmission: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  About: undefined;
  DeleteAccount: undefined;
  VerificationQueue: undefined;
  /** A snapshot, so that a refresh of the queue never changes what the verifier is deciding on. */
  SubmissionReview: { submission: PendingSubmission };
  ProofViewer: { submissionId: string; displayName: string };
};
