/**
 * What an account may use. Each level includes the ones before it.
 */
export type AccessLevel = (typeof AccessLevel)[keyof typeof AccessLevel];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AccessLevel = {
  unverified: 'unverified',
  unsubscribed: 'unsubscribed',
  lapsed: 'lapsed',
  full: 'full',
} as const;

export type AccountDisplayName = string | null;

export type AccountProfession = Profession | null;

/**
 * Why the latest proof was rejected.
 */
export type AccountRejectReason = string | null;

/**
 * When the latest proof was submitted.
 */
export type AccountSubmittedAt = string | null;

export interface Account {
  access: AccessLevel;
  displayName: AccountDisplayName;
  email: string;
  id: string;
  profession: AccountProfession;
  /** Why the latest proof was rejected. */
  rejectReason: AccountRejectReason;
  role: Role;
  /** When the latest proof was submitted. */
  submittedAt: AccountSubmittedAt;
  verification: VerificationStatus;
}

export interface AccountDeletion {
  password: CurrentPassword;
}

export type AnswerChangeCurrentAnswer = CurrentAnswer | null;

/**
 * Says that a later version of the quiz no longer accepts a question's answer.
 */
export interface AnswerChange {
  currentAnswer: AnswerChangeCurrentAnswer;
}

export interface AnswerPreview {
  feedback: Feedback;
  runningScore: number;
  scoreGain: number;
}

export interface AnswerPreviewRequest {
  content: QuizDraft;
  /** The selected option keys of each question up to the one to grade; none for a skipped one. */
  selections: string[][];
}

export interface AnswerRequest {
  /** @minItems 1 */
  optionIds: string[];
  questionId: string;
}

export interface AppleNotification {
  signedPayload: string;
}

export type AttachedQuestionFeedback = Feedback | null;

export interface AttachedQuestion {
  /** Whether the learner has answered the question. */
  answered: boolean;
  feedback: AttachedQuestionFeedback;
  /** Whether the quiz has a newer version. */
  outdated: boolean;
  prompt: QuestionPrompt;
}

export type AttemptResultProperty = AttemptResult | null;

export interface Attempt {
  answers: AttemptAnswer[];
  id: string;
  questions: QuestionPrompt[];
  quizId: string;
  quizKind: QuizKind;
  result: AttemptResultProperty;
  themeId: string;
  themeTitle: string;
  /** When true, `questions` and `answers` are empty. */
  withdrawn: boolean;
}

export interface AttemptAnswer {
  feedback: Feedback;
  questionId: string;
  /** Score out of 100 after this answer. */
  runningScore: number;
  /** Increase of the running score due to this answer. */
  scoreGain: number;
}

/**
 * Best score before this attempt; null for a first attempt.
 */
export type AttemptResultPreviousBestScore = number | null;

export interface AttemptResult {
  finishedAt: string;
  /** Best score before this attempt; null for a first attempt. */
  previousBestScore: AttemptResultPreviousBestScore;
  score: number;
  /** Whether this attempt or an earlier one validates the quiz. */
  validated: boolean;
}

/**
 * @minLength 0
 * @maxLength 500
 */
export type BibCitation = string;

export type BibEntryUrl = string | null;

export interface BibEntry {
  citation: string;
  sourceLabel: string;
  url: BibEntryUrl;
}

export interface BibEntryDraft {
  citation: BibCitation;
  sourceLabel: BibSourceLabel;
  /** Empty for an entry without a link. */
  url: BibUrl;
}

/**
 * @minLength 0
 * @maxLength 100
 */
export type BibSourceLabel = string;

/**
 * @minLength 0
 * @maxLength 1000
 */
export type BibUrl = string;

export type CalendarWeekTheme = EditorTheme | null;

export interface CalendarWeek {
  theme: CalendarWeekTheme;
  /** Weeks after the current one; negative for the past. */
  weekOffset: number;
  weekStart: string;
}

/**
 * @minLength 5
 * @maxLength 300
 */
export type ChangeNote = string;

export type ChangedQuestionCurrentAnswer = CurrentAnswer | null;

export interface ChangedQuestion {
  changedAt: string;
  currentAnswer: ChangedQuestionCurrentAnswer;
  /** Texts of the options that were correct. */
  earlierOptionTexts: string[];
  earlierStem: string;
  /** Id of the earlier version. */
  id: string;
  quizKind: QuizKind;
}

/**
 * Index of the question or bibliography entry; null if the problem concerns the whole part.
 * @minimum 0
 */
export type ChecklistItemIndex = number | null;

export interface ChecklistItem {
  /**
   * Index of the question or bibliography entry; null if the problem concerns the whole part.
   * @minimum 0
   */
  index: ChecklistItemIndex;
  part: DraftPart;
  problem: ChecklistProblem;
}

export type ChecklistProblem = (typeof ChecklistProblem)[keyof typeof ChecklistProblem];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChecklistProblem = {
  not_approved: 'not_approved',
  no_questions: 'no_questions',
  missing_stem: 'missing_stem',
  too_few_options: 'too_few_options',
  empty_option: 'empty_option',
  duplicate_options: 'duplicate_options',
  no_correct_option: 'no_correct_option',
  several_correct_options: 'several_correct_options',
  missing_explanation: 'missing_explanation',
  no_points: 'no_points',
  missing_body: 'missing_body',
  no_bibliography: 'no_bibliography',
  missing_citation: 'missing_citation',
  missing_source_label: 'missing_source_label',
  invalid_url: 'invalid_url',
  select_all_rewarded: 'select_all_rewarded',
  options_differ_by_case: 'options_differ_by_case',
} as const;

export type ConversationLearnerName = string | null;

export type ConversationLearnerProfession = Profession | null;

/**
 * Null when the conversation is about the quiz as a whole.
 */
export type ConversationQuestionId = string | null;

/**
 * Also null for the learner while the theme is withdrawn.
 */
export type ConversationQuestionStem = string | null;

export interface Conversation {
  awaitingReply: boolean;
  id: string;
  lastMessageAt: string;
  lastMessageExcerpt: string;
  lastMessageFromStaff: boolean;
  learnerId: string;
  learnerName: ConversationLearnerName;
  learnerProfession: ConversationLearnerProfession;
  /** Null when the conversation is about the quiz as a whole. */
  questionId: ConversationQuestionId;
  /** Also null for the learner while the theme is withdrawn. */
  questionStem: ConversationQuestionStem;
  quizId: string;
  quizKind: QuizKind;
  themeCategory: ThemeCategory;
  themeId: string;
  themeTitle: string;
  themeWithdrawn: boolean;
  /** Number of the other side's messages that the caller's side has not read. */
  unreadCount: number;
}

export interface ConversationCount {
  /** At most 100. */
  count: number;
}

export type ConversationDetailQuestion = AttachedQuestion | null;

export interface ConversationDetail {
  conversation: Conversation;
  question: ConversationDetailQuestion;
}

/**
 * Null on the last page.
 */
export type ConversationPageNextCursor = string | null;

export interface ConversationPage {
  items: Conversation[];
  /** Null on the last page. */
  nextCursor: ConversationPageNextCursor;
}

export interface CreateReplyRequest {
  body: ReplyBody;
  /** Generated by the client. A request that repeats it updates the same reply. */
  id: string;
}

export interface CreateReportRequest {
  /** Id of a thread or a reply. */
  postId: string;
  reason: ReportReason;
}

export interface CreateThreadRequest {
  body: ThreadBody;
  /** Generated by the client. A request that repeats it updates the same thread. */
  id: string;
  /** Must be true for a case. */
  identifiesNoPatient: boolean;
  kind: ThreadKind;
  themeId: string;
  title: ThreadTitle;
}

export interface CurrentAnswer {
  explanation: string;
  /** Texts of the correct options. */
  optionTexts: string[];
  stem: string;
}

/**
 * @minLength 1
 * @maxLength 128
 */
export type CurrentPassword = string;

export type CurrentSubscriptionSubscription = Subscription | null;

export interface CurrentSubscription {
  subscription: CurrentSubscriptionSubscription;
}

export type DevicePlatform = (typeof DevicePlatform)[keyof typeof DevicePlatform];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DevicePlatform = {
  ios: 'ios',
  android: 'android',
} as const;

/**
 * @minLength 1
 * @maxLength 512
 */
export type DeviceToken = string;

export interface DiscardChangesRequest {
  /** The `digest` of the theme draft that the trainer saw. */
  digest: string;
}

export interface DiscussionTheme {
  category: ThemeCategory;
  id: string;
  /** Excludes the threads of members whom the caller has blocked. */
  threadCount: number;
  title: string;
  weekStart: string;
}

/**
 * Null on the last page.
 */
export type DiscussionThemePageNextCursor = string | null;

export interface DiscussionThemePage {
  items: DiscussionTheme[];
  /** Null on the last page. */
  nextCursor: DiscussionThemePageNextCursor;
}

/**
 * @minLength 2
 * @maxLength 40
 */
export type DisplayName = string;

/**
 * Null if the account is deleted or has no display name.
 */
export type DraftAttributionDisplayName = string | null;

/**
 * Who edited or approved a part, and when.
 */
export interface DraftAttribution {
  /** Null if the account is deleted or has no display name. */
  displayName: DraftAttributionDisplayName;
  timestamp: string;
}

export interface DraftContents {
  practical: QuizDraft;
  sheet: SheetDraft;
  synthesis: QuizDraft;
}

/**
 * The limits that are not text lengths, for the editor's controls.
 */
export interface DraftLimits {
  /** @minimum 0 */
  maxBibEntryCount: number;
  /** @minimum 0 */
  maxOptionCount: number;
  maxPoints: number;
  /** @minimum 0 */
  maxQuestionCount: number;
}

export type DraftPart = (typeof DraftPart)[keyof typeof DraftPart];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DraftPart = {
  synthesis: 'synthesis',
  practical: 'practical',
  sheet: 'sheet',
} as const;

export type DraftPartStateApproval = DraftAttribution | null;

export type DraftPartStateLastEdit = DraftAttribution | null;

export interface DraftPartState {
  approval: DraftPartStateApproval;
  /** Identifies the part's content. */
  digest: string;
  /** Whether the content is that of the current published version. */
  isPublished: boolean;
  lastEdit: DraftPartStateLastEdit;
}

export interface DraftPartStates {
  practical: DraftPartState;
  sheet: DraftPartState;
  synthesis: DraftPartState;
}

export interface EditorTheme {
  category: ThemeCategory;
  id: string;
  /** Whether the theme has been published and its week has started. Its week is then fixed. */
  isReleased: boolean;
  status: ThemeStatus;
  title: string;
  weekStart: string;
}

/**
 * Null on the last page.
 */
export type EditorThemePageNextCursor = string | null;

export interface EditorThemePage {
  items: EditorTheme[];
  /** Null on the last page. */
  nextCursor: EditorThemePageNextCursor;
}

/**
 * @minLength 1
 * @maxLength 254
 */
export type EmailAddress = string;

export interface EmailChangeConfirmation {
  code: EmailCode;
}

export interface EmailChangeRequest {
  newEmail: EmailAddress;
  password: CurrentPassword;
}

/**
 * @minLength 8
 * @maxLength 8
 */
export type EmailCode = string;

export interface ErrorBody {
  code: ErrorCode;
  fieldErrors?: FieldError[];
  /** Technical description, not meant for display. */
  message: string;
  retryAfterSeconds?: number;
}

/**
 * Cause of a failed request. The app selects its wording and its next screen by this code.
 */
export type ErrorCode = (typeof ErrorCode)[keyof typeof ErrorCode];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ErrorCode = {
  invalid_request: 'invalid_request',
  unauthenticated: 'unauthenticated',
  invalid_credentials: 'invalid_credentials',
  verification_required: 'verification_required',
  subscription_required: 'subscription_required',
  role_required: 'role_required',
  posting_suspended: 'posting_suspended',
  not_found: 'not_found',
  method_not_allowed: 'method_not_allowed',
  request_timeout: 'request_timeout',
  email_taken: 'email_taken',
  answer_conflict: 'answer_conflict',
  attempt_incomplete: 'attempt_incomplete',
  state_conflict: 'state_conflict',
  submission_outdated: 'submission_outdated',
  receipt_owned_by_another_account: 'receipt_owned_by_another_account',
  edit_conflict: 'edit_conflict',
  week_taken: 'week_taken',
  publish_blocked: 'publish_blocked',
  payload_too_large: 'payload_too_large',
  validation_failed: 'validation_failed',
  incorrect_password: 'incorrect_password',
  invalid_code: 'invalid_code',
  invalid_image: 'invalid_image',
  receipt_invalid: 'receipt_invalid',
  receipt_wrong_app: 'receipt_wrong_app',
  receipt_unknown_product: 'receipt_unknown_product',
  store_not_configured: 'store_not_configured',
  rate_limited: 'rate_limited',
  internal: 'internal',
  service_unavailable: 'service_unavailable',
  store_unavailable: 'store_unavailable',
} as const;

export interface ExcerptSegment {
  isMatch: boolean;
  text: string;
}

export type FeedbackAnswerChange = AnswerChange | null;

export type FeedbackPeerRates = PeerRates | null;

/**
 * What a learner sees after answering.
 */
export interface Feedback {
  answerChange: FeedbackAnswerChange;
  correctOptionIds: string[];
  explanation: string;
  outcome: Outcome;
  peerRates: FeedbackPeerRates;
  selectedOptionIds: string[];
}

export interface FieldError {
  field: string;
  message: string;
}

export interface GoogleNotification {
  message: PubSubMessage;
}

/**
 * A finished attempt.
 */
export interface HistoryEntry {
  attemptId: string;
  finishedAt: string;
  quizKind: QuizKind;
  score: number;
  themeCategory: ThemeCategory;
  themeId: string;
  themeTitle: string;
  /** Whether this attempt's own score validates the quiz. */
  validated: boolean;
}

/**
 * Null on the last page.
 */
export type HistoryPageNextCursor = string | null;

export interface HistoryPage {
  items: HistoryEntry[];
  /** Null on the last page. */
  nextCursor: HistoryPageNextCursor;
}

export type ImportErrorCause = (typeof ImportErrorCause)[keyof typeof ImportErrorCause];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ImportErrorCause = {
  no_questions: 'no_questions',
  too_many_questions: 'too_many_questions',
  missing_stem: 'missing_stem',
  too_few_options: 'too_few_options',
  too_many_options: 'too_many_options',
  empty_option: 'empty_option',
  option_out_of_sequence: 'option_out_of_sequence',
  missing_answer: 'missing_answer',
  invalid_answer: 'invalid_answer',
  answer_out_of_range: 'answer_out_of_range',
  invalid_points: 'invalid_points',
  duplicate_field: 'duplicate_field',
  unexpected_text: 'unexpected_text',
  inconsistent_quoting: 'inconsistent_quoting',
  ambiguous_title: 'ambiguous_title',
  ambiguous_option: 'ambiguous_option',
  ambiguous_stem_start: 'ambiguous_stem_start',
  stem_too_long: 'stem_too_long',
  option_too_long: 'option_too_long',
  explanation_too_long: 'explanation_too_long',
} as const;

export interface LoginRequest {
  email: EmailAddress;
  password: CurrentPassword;
}

export type MemberDisplayName = string | null;

export type MemberProfession = Profession | null;

/**
 * What other members see of an account. Staff may have no display name or profession.
 */
export interface Member {
  displayName: MemberDisplayName;
  id: string;
  isTrainer: boolean;
  profession: MemberProfession;
}

/**
 * Null on the last page.
 */
export type MemberPageNextCursor = string | null;

export interface MemberPage {
  items: Member[];
  /** Null on the last page. */
  nextCursor: MemberPageNextCursor;
}

/**
 * @minLength 1
 * @maxLength 2000
 */
export type MessageBody = string;

/**
 * @minLength 10
 * @maxLength 128
 */
export type NewPassword = string;

/**
 * A revision published after the caller took one of the theme's quizzes or bookmarked its sheet.
 */
export interface NoticedRevision {
  changeNote: string;
  id: string;
  publishedAt: string;
  status: RevisionStatus;
}

export interface NotificationSettings {
  /** Whether the account is notified of each new theme. False until the user turns it on. */
  newThemes: boolean;
}

export interface OpenReportCount {
  /** Posts that await a decision, counted up to 100. */
  count: number;
}

export interface OptionDraft {
  correct: boolean;
  /** Chosen when the option is created, and kept through every revision. */
  optionKey: string;
  text: OptionText;
}

export interface OptionPrompt {
  id: string;
  text: string;
}

export interface OptionStatistics {
  correct: boolean;
  id: string;
  learnerCount: number;
  percentage: number;
  text: string;
}

/**
 * @minLength 0
 * @maxLength 300
 */
export type OptionText = string;

export type Outcome = (typeof Outcome)[keyof typeof Outcome];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Outcome = {
  correct: 'correct',
  partial: 'partial',
  incorrect: 'incorrect',
} as const;

export interface PasswordChange {
  currentPassword: CurrentPassword;
  newPassword: NewPassword;
}

export interface PasswordResetConfirmation {
  code: EmailCode;
  email: EmailAddress;
  newPassword: NewPassword;
}

export interface PasswordResetRequest {
  email: EmailAddress;
}

export interface PeerRank {
  bestScore: number;
  /** @minimum 0 */
  bucketIndex: number;
  /** Percentage of the other learners whose best score is equal or lower. */
  percentile: number;
}

export interface PeerRates {
  learnerCount: number;
  /** Percentage of learners who selected each option, in the question's option order. */
  percentages: number[];
}

export type PendingSubmissionPreviousRejection = PreviousRejection | null;

export interface PendingSubmission {
  displayName: string;
  id: string;
  previousRejection: PendingSubmissionPreviousRejection;
  profession: Profession;
  /** 1 for the user's first submission. */
  submissionNumber: number;
  submittedAt: string;
  userId: string;
}

export interface PendingSubmissionCount {
  /** Capped at 100. */
  pendingCount: number;
}

/**
 * Null on the last page.
 */
export type PendingSubmissionPageNextCursor = string | null;

export interface PendingSubmissionPage {
  items: PendingSubmission[];
  /** Null on the last page. */
  nextCursor: PendingSubmissionPageNextCursor;
}

/**
 * Null for a reply.
 */
export type PostTextTitle = string | null;

export interface PostText {
  body: string;
  /** Null for a reply. */
  title: PostTextTitle;
}

export type PostType = (typeof PostType)[keyof typeof PostType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PostType = {
  thread: 'thread',
  reply: 'reply',
} as const;

export interface PreviousRejection {
  reason: string;
  rejectedAt: string;
}

export type Profession = (typeof Profession)[keyof typeof Profession];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Profession = {
  physician: 'physician',
  pharmacist: 'pharmacist',
  nurse: 'nurse',
  midwife: 'midwife',
  dentist: 'dentist',
  student: 'student',
  other: 'other',
} as const;

export type ProfileUpdateProfession = Profession | null;

export interface ProfileUpdate {
  displayName: DisplayName;
  profession?: ProfileUpdateProfession;
}

/**
 * `cumulativeScore / quizCount`. Null until a quiz is finished.
 */
export type ProgressAverageScore = number | null;

/**
 * Mean over retaken quizzes of `(best − first) / max(first, 1)`, as a percentage. Null until
a quiz is retaken.
 */
export type ProgressImprovementRate = number | null;

/**
 * Means are exact until they are rounded half up.
 */
export interface Progress {
  /** Finished attempts. */
  attemptCount: number;
  /** `cumulativeScore / quizCount`. Null until a quiz is finished. */
  averageScore: ProgressAverageScore;
  /** Sum of the best score of each quiz. */
  cumulativeScore: number;
  /** Mean over retaken quizzes of `(best − first) / max(first, 1)`, as a percentage. Null until
a quiz is retaken. */
  improvementRate: ProgressImprovementRate;
  /**
   * Quizzes finished at least once.
   * @minimum 0
   */
  quizCount: number;
  /**
   * Quizzes finished more than once.
   * @minimum 0
   */
  retakenCount: number;
  /**
   * Quizzes whose best score is above `validationThreshold`.
   * @minimum 0
   */
  validatedCount: number;
  validationThreshold: number;
}

export interface ProofForm {
  displayName: DisplayName;
  profession: Profession;
  /** A JPEG or PNG image of at most 2 MiB and 25 megapixels. */
  proof: Blob;
}

/**
 * JSON rather than bytes, so that the app loads it through its API client, which refreshes an
expired token, and not through the platform's image loader, which caches on disk.
 */
export interface ProofImage {
  /** `data:image/jpeg;base64,…` */
  dataUri: string;
}

export interface PubSubMessage {
  /** Base64-encoded JSON. */
  data: string;
}

export interface PublishChecklist {
  blockers: ChecklistItem[];
  warnings: ChecklistItem[];
}

export type PublishThemeRequestChangeNote = ChangeNote | null;

export interface PublishThemeRequest {
  changeNote?: PublishThemeRequestChangeNote;
  /** The `digest` of the theme draft that the trainer saw. */
  digest: string;
}

export interface QuestionDraft {
  explanation: QuestionExplanation;
  multiple: boolean;
  options: OptionDraft[];
  points: number;
  /** Chosen when the question is created, and kept through every revision. */
  questionKey: string;
  stem: QuestionStem;
}

/**
 * @minLength 0
 * @maxLength 2000
 */
export type QuestionExplanation = string;

export type QuestionImportErrorProperty = QuestionImportError | null;

export interface QuestionImport {
  error: QuestionImportErrorProperty;
  /** Empty if `error` is present. */
  questions: QuestionDraft[];
}

export interface QuestionImportError {
  cause: ImportErrorCause;
  lineExcerpt: string;
  /**
   * One-based, counting blank lines.
   * @minimum 0
   */
  lineNumber: number;
}

export interface QuestionImportRequest {
  /** Not trimmed, because leading blank lines count in line numbers. */
  text: string;
}

/**
 * What a learner sees before answering.
 */
export interface QuestionPrompt {
  id: string;
  multiple: boolean;
  options: OptionPrompt[];
  stem: string;
}

/**
 * Percentage of them whose selection earns full points. Null if there is none.
 */
export type QuestionStatisticsSuccessPercentage = number | null;

export interface QuestionStatistics {
  /** Whether a wrong option is selected more often than a correct one. */
  flagged: boolean;
  id: string;
  /** Learners whose first attempt had this stem and these option texts. */
  learnerCount: number;
  /** Learners' messages about any version of the question, capped at 100. */
  messageCount: number;
  options: OptionStatistics[];
  quizKind: QuizKind;
  stem: string;
  /** Percentage of them whose selection earns full points. Null if there is none. */
  successPercentage: QuestionStatisticsSuccessPercentage;
}

/**
 * @minLength 0
 * @maxLength 1000
 */
export type QuestionStem = string;

export type QuizBestScore = number | null;

/**
 * Number of answers in the open attempt; null when there is none to resume.
 */
export type QuizOpenAnswerCount = number | null;

/**
 * A quiz's current version and the caller's results in it. Questions come with an attempt.
 */
export interface Quiz {
  /** Number of finished attempts. */
  attemptCount: number;
  bestScore: QuizBestScore;
  id: string;
  kind: QuizKind;
  /** Number of answers in the open attempt; null when there is none to resume. */
  openAnswerCount: QuizOpenAnswerCount;
  /** Questions in the open attempt, which may be on an earlier version, or else in this version. */
  questionCount: number;
  themeId: string;
  validated: boolean;
  version: number;
}

export interface QuizDraft {
  questions: QuestionDraft[];
}

export type QuizKind = (typeof QuizKind)[keyof typeof QuizKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const QuizKind = {
  synthesis: 'synthesis',
  practical: 'practical',
} as const;

/**
 * Learners per best score 0–9, 10–19 … 90–100. Null under 5 learners.
 */
export type QuizStatisticsBuckets = number[] | null;

export type QuizStatisticsRank = PeerRank | null;

export interface QuizStatistics {
  /** Learners per best score 0–9, 10–19 … 90–100. Null under 5 learners. */
  buckets: QuizStatisticsBuckets;
  learnerCount: number;
  rank: QuizStatisticsRank;
}

export interface ReadPosition {
  /** The newest message that the caller has seen. Later ones are unaffected. */
  lastMessageId: string;
}

export type ReceiptOutcome = (typeof ReceiptOutcome)[keyof typeof ReceiptOutcome];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReceiptOutcome = {
  entitled: 'entitled',
  pending: 'pending',
  notEntitled: 'notEntitled',
} as const;

/**
 * @minLength 1
 * @maxLength 20000
 */
export type ReceiptText = string;

export interface ReceiptVerification {
  outcome: ReceiptOutcome;
}

export interface RefreshTokenRequest {
  refreshToken: string;
}

export interface RegisterDeviceRequest {
  platform: DevicePlatform;
  token: DeviceToken;
}

export interface RegisterRequest {
  email: EmailAddress;
  /** Must be true. */
  hasAcceptedTerms: boolean;
  password: NewPassword;
}

/**
 * @minLength 5
 * @maxLength 500
 */
export type RejectReason = string;

/**
 * Days until the question returns. Null if it does not.
 */
export type RepetitionAnswerIntervalDays = number | null;

export interface RepetitionAnswer {
  feedback: Feedback;
  /** Days until the question returns. Null if it does not. */
  intervalDays: RepetitionAnswerIntervalDays;
}

export interface RepetitionBatch {
  items: RepetitionQuestion[];
}

export interface RepetitionQuestion {
  /** Whether the answer changed after the caller last answered the question. */
  answerChanged: boolean;
  question: QuestionPrompt;
  quizId: string;
  quizKind: QuizKind;
  themeTitle: string;
}

export interface RepetitionSummary {
  /** How many of those are due because their answer changed. */
  changedCount: number;
  /** Capped at 100. */
  dueCount: number;
}

export type ReplyAuthor = Member | null;

export type ReplyBodyProperty = string | null;

export type ReplyEditedAt = string | null;

/**
 * `body` and `author` are null while the reply is hidden.
 */
export interface Reply {
  author: ReplyAuthor;
  body: ReplyBodyProperty;
  createdAt: string;
  editedAt: ReplyEditedAt;
  hidden: boolean;
  id: string;
  isOwn: boolean;
  threadId: string;
}

/**
 * @minLength 1
 * @maxLength 3000
 */
export type ReplyBody = string;

/**
 * Null on the last page.
 */
export type ReplyPageNextCursor = string | null;

export interface ReplyPage {
  items: Reply[];
  /** Null on the last page. */
  nextCursor: ReplyPageNextCursor;
}

export interface ReportDecision {
  /** `hidden` hides the post, `dismissed` leaves it visible, and `open` undoes either. */
  state: ReportState;
}

export type ReportReason = (typeof ReportReason)[keyof typeof ReportReason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportReason = {
  patientData: 'patientData',
  unsafeAdvice: 'unsafeAdvice',
  abuse: 'abuse',
  spam: 'spam',
  other: 'other',
} as const;

export interface ReportReasonCount {
  count: number;
  reason: ReportReason;
}

export type ReportState = (typeof ReportState)[keyof typeof ReportState];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportState = {
  open: 'open',
  hidden: 'hidden',
  dismissed: 'dismissed',
} as const;

export type ReportedPostAuthor = Member | null;

export type ReportedPostEditedText = PostText | null;

export interface ReportedPost {
  author: ReportedPostAuthor;
  editedText: ReportedPostEditedText;
  /** Id of the post. */
  id: string;
  isAuthorSuspended: boolean;
  postType: PostType;
  /** Most urgent first. */
  reasons: ReportReasonCount[];
  /** Each version of the text that was reported, oldest first. */
  reportedTexts: PostText[];
  state: ReportState;
  stateChangedAt: string;
  themeTitle: string;
  /** The post itself, or the thread that it replies to. */
  threadId: string;
  threadTitle: string;
}

/**
 * Null on the last page.
 */
export type ReportedPostPageNextCursor = string | null;

export interface ReportedPostPage {
  items: ReportedPost[];
  /** Null on the last page. */
  nextCursor: ReportedPostPageNextCursor;
}

export interface RevisionNotice {
  changedQuestions: ChangedQuestion[];
  /** Newest first. */
  revisions: NoticedRevision[];
  themeCategory: ThemeCategory;
  themeTitle: string;
}

export type RevisionStatus = (typeof RevisionStatus)[keyof typeof RevisionStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RevisionStatus = {
  unread: 'unread',
  read: 'read',
} as const;

export type Role = (typeof Role)[keyof typeof Role];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Role = {
  learner: 'learner',
  trainer: 'trainer',
  verifier: 'verifier',
} as const;

export interface SaveQuizDraftRequest {
  /** The quiz's `digest` when the trainer started this edit. */
  baseDigest: string;
  content: QuizDraft;
}

export interface SaveSheetDraftRequest {
  /** The sheet's `digest` when the trainer started this edit. */
  baseDigest: string;
  content: SheetDraft;
}

/**
 * Omit it for a message about the quiz as a whole.
 */
export type SendMessageRequestQuestionId = string | null;

export interface SendMessageRequest {
  body: MessageBody;
  /** Chosen by the client, which repeats it when it retries. */
  id: string;
  /** Omit it for a message about the quiz as a whole. */
  questionId?: SendMessageRequestQuestionId;
  quizId: string;
}

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
  userId: string;
}

export interface SetApprovalRequest {
  approved: boolean;
  /** The `digest` of the part that the trainer saw. */
  digest: string;
}

export type SheetAllOf = {
  bibliography: BibEntry[];
  /** Sanitised HTML. */
  bodyHtml: string;
};

export type Sheet = SheetSummary & SheetAllOf;

export interface SheetDraft {
  bibliography: BibEntryDraft[];
  bodyMarkdown: SheetMarkdown;
}

/**
 * @minLength 0
 * @maxLength 20000
 */
export type SheetMarkdown = string;

export type SheetMatchAllOf = {
  /** The body's best matching sentence. Empty if only the title matches. */
  excerpt: ExcerptSegment[];
};

export type SheetMatch = SheetSummary & SheetMatchAllOf;

/**
 * Null on the last page.
 */
export type SheetMatchPageNextCursor = string | null;

export interface SheetMatchPage {
  items: SheetMatch[];
  /** Null on the last page. */
  nextCursor: SheetMatchPageNextCursor;
}

/**
 * Null on the last page.
 */
export type SheetPageNextCursor = string | null;

export interface SheetPage {
  items: SheetSummary[];
  /** Null on the last page. */
  nextCursor: SheetPageNextCursor;
}

export interface SheetPreview {
  bodyHtml: string;
}

export interface SheetPreviewRequest {
  bodyMarkdown: SheetMarkdown;
}

/**
 * @minLength 1
 * @maxLength 100
 */
export type SheetSearchText = string;

export interface SheetSummary {
  bookmarked: boolean;
  category: ThemeCategory;
  revisedAt: string;
  themeId: string;
  title: string;
  /** Increases whenever the body or the bibliography is published again. */
  version: number;
  weekStart: string;
}

export interface StartAttemptRequest {
  quizId: string;
}

export type Store = (typeof Store)[keyof typeof Store];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Store = {
  apple: 'apple',
  google: 'google',
} as const;

export interface StoreReceipt {
  receipt: ReceiptText;
  store: Store;
}

export interface SubmissionRejection {
  /** Shown and mailed to the applicant. */
  reason: RejectReason;
}

export type SubscriptionProductId = string | null;

export interface Subscription {
  autoRenews: boolean;
  /** End of the paid period or, in state `grace`, of the grace period. */
  expiresAt: string;
  plan: SubscriptionPlan;
  productId: SubscriptionProductId;
  state: SubscriptionState;
  store: Store;
}

export type SubscriptionPlan = (typeof SubscriptionPlan)[keyof typeof SubscriptionPlan];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SubscriptionPlan = {
  monthly: 'monthly',
  yearly: 'yearly',
} as const;

export type SubscriptionState = (typeof SubscriptionState)[keyof typeof SubscriptionState];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SubscriptionState = {
  active: 'active',
  grace: 'grace',
  expired: 'expired',
  revoked: 'revoked',
} as const;

export type ThemeRevisionStatus = RevisionStatus | null;

export interface Theme {
  category: ThemeCategory;
  id: string;
  isCurrentWeek: boolean;
  quizzes: Quiz[];
  revisionStatus: ThemeRevisionStatus;
  title: string;
  weekStart: string;
}

export type ThemeCategory = (typeof ThemeCategory)[keyof typeof ThemeCategory];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ThemeCategory = {
  drugClass: 'drugClass',
  drugNews: 'drugNews',
} as const;

export interface ThemeDetails {
  category: ThemeCategory;
  title: ThemeTitle;
  /** A Monday. */
  weekStart: string;
}

export interface ThemeDraft {
  /** Whether there is something to publish and nothing blocks it. */
  canPublish: boolean;
  checklist: PublishChecklist;
  contents: DraftContents;
  /** Identifies `theme` and `contents` together. */
  digest: string;
  limits: DraftLimits;
  states: DraftPartStates;
  theme: EditorTheme;
}

/**
 * Null on the last page.
 */
export type ThemePageNextCursor = string | null;

export interface ThemePage {
  items: Theme[];
  /** Null on the last page. */
  nextCursor: ThemePageNextCursor;
}

export interface ThemeQuestionStatistics {
  /** The current version of both quizzes, in the author's order. Empty before publication. */
  questions: QuestionStatistics[];
  themeTitle: string;
}

export type ThemeStatus = (typeof ThemeStatus)[keyof typeof ThemeStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ThemeStatus = {
  draft: 'draft',
  scheduled: 'scheduled',
  published: 'published',
  revising: 'revising',
  withdrawn: 'withdrawn',
} as const;

/**
 * @minLength 2
 * @maxLength 80
 */
export type ThemeTitle = string;

export type ThreadAuthor = Member | null;

export type ThreadBodyProperty = string | null;

export type ThreadEditedAt = string | null;

export type ThreadTitleProperty = string | null;

/**
 * `title`, `body` and `author` are null while the thread is hidden.
 */
export interface Thread {
  author: ThreadAuthor;
  body: ThreadBodyProperty;
  createdAt: string;
  editedAt: ThreadEditedAt;
  hidden: boolean;
  id: string;
  isOwn: boolean;
  kind: ThreadKind;
  /** Excludes the replies of members whom the caller has blocked. */
  replyCount: number;
  themeId: string;
  title: ThreadTitleProperty;
}

/**
 * @minLength 1
 * @maxLength 5000
 */
export type ThreadBody = string;

export type ThreadKind = (typeof ThreadKind)[keyof typeof ThreadKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ThreadKind = {
  case: 'case',
  question: 'question',
} as const;

/**
 * Null on the last page.
 */
export type ThreadPageNextCursor = string | null;

export interface ThreadPage {
  items: Thread[];
  /** Null on the last page. */
  nextCursor: ThreadPageNextCursor;
}

/**
 * @minLength 5
 * @maxLength 120
 */
export type ThreadTitle = string;

/**
 * When the other side read it.
 */
export type TrainerMessageReadAt = string | null;

/**
 * Null for a learner's message, and once the trainer's account is deleted.
 */
export type TrainerMessageTrainerName = string | null;

export interface TrainerMessage {
  body: string;
  conversationId: string;
  createdAt: string;
  fromStaff: boolean;
  id: string;
  /** When the other side read it. */
  readAt: TrainerMessageReadAt;
  /** Null for a learner's message, and once the trainer's account is deleted. */
  trainerName: TrainerMessageTrainerName;
}

/**
 * Null on the last page.
 */
export type TrainerMessagePageNextCursor = string | null;

export interface TrainerMessagePage {
  items: TrainerMessage[];
  /** Null on the last page. */
  nextCursor: TrainerMessagePageNextCursor;
}

export interface TrainerReplyRequest {
  body: MessageBody;
  /** Chosen by the client, which repeats it when it retries. */
  id: string;
}

export interface UpdateReplyRequest {
  body: ReplyBody;
}

export interface UpdateThemeRequest {
  /** The details that the trainer started from. */
  baseDetails: ThemeDetails;
  details: ThemeDetails;
}

export interface UpdateThreadRequest {
  body: ThreadBody;
  /** Must be true for a case. */
  identifiesNoPatient: boolean;
  kind: ThreadKind;
  title: ThreadTitle;
}

export type VerificationStatus = (typeof VerificationStatus)[keyof typeof VerificationStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VerificationStatus = {
  none: 'none',
  pending: 'pending',
  approved: 'approved',
  rejected: 'rejected',
} as const;

export type ListBlockedMembersParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListConversationsParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListMessagesParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListDiscussionThemesParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListHistoryParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListSheetsParams = {
  /**
   * Leaves out the sheets that the user has not bookmarked.
   */
  bookmarkedOnly?: boolean;
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type SearchSheetsParams = {
  /**
   * Each word must start a word of the title or body. Case, accents and punctuation are ignored.
   */
  text: SheetSearchText;
  /**
   * Leaves out the sheets that the user has not bookmarked.
   */
  bookmarkedOnly?: boolean;
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListInboxConversationsParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListInboxMessagesParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListReportedPostsParams = {
  /**
   * Defaults to `open`.
   */
  state?: ReportState;
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListSuspendedMembersParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListEditorThemesParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListPendingSubmissionsParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListWeeksParams = {
  /**
   * Any day of the month.
   */
  month: string;
};

export type ListThemesParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListThreadsParams = {
  themeId: string;
  /**
   * Omit it to list both kinds.
   */
  kind?: ThreadKind;
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListRepliesParams = {
  /**
   * Defaults to `oldestFirst`.
   */
  order?: ListRepliesOrder;
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};

export type ListRepliesOrder = (typeof ListRepliesOrder)[keyof typeof ListRepliesOrder];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListRepliesOrder = {
  oldestFirst: 'oldestFirst',
  newestFirst: 'newestFirst',
} as const;
