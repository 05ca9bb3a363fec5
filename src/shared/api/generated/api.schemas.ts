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

export interface Account {
  access: AccessLevel;
  displayName: AccountDisplayName;
  email: string;
  id: string;
  profession: AccountProfession;
  role: Role;
  verification: VerificationStatus;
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

export type BibEntryUrl = string | null;

export interface BibEntry {
  citation: string;
  sourceLabel: string;
  url: BibEntryUrl;
}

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

/**
 * @minLength 1
 * @maxLength 254
 */
export type EmailAddress = string;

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

/**
 * What a learner sees after answering.
 */
export interface Feedback {
  correctOptionIds: string[];
  explanation: string;
  outcome: Outcome;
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

export interface LoginRequest {
  email: EmailAddress;
  password: CurrentPassword;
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

export interface NotificationSettings {
  /** Whether the account is notified of each new theme. False until the user turns it on. */
  newThemes: boolean;
}

export interface OptionPrompt {
  id: string;
  text: string;
}

export type Outcome = (typeof Outcome)[keyof typeof Outcome];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Outcome = {
  correct: 'correct',
  partial: 'partial',
  incorrect: 'incorrect',
} as const;

export interface PeerRank {
  bestScore: number;
  /** @minimum 0 */
  bucketIndex: number;
  /** Percentage of the other learners whose best score is equal or lower. */
  percentile: number;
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

export interface PubSubMessage {
  /** Base64-encoded JSON. */
  data: string;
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
  questionCount: number;
  themeId: string;
  validated: boolean;
  version: number;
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
  password: NewPassword;
}

export type Role = (typeof Role)[keyof typeof Role];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Role = {
  learner: 'learner',
  trainer: 'trainer',
  verifier: 'verifier',
} as const;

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

export type SheetAllOf = {
  bibliography: BibEntry[];
  /** Sanitised HTML. */
  bodyHtml: string;
};

export type Sheet = SheetSummary & SheetAllOf;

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

export interface Theme {
  category: ThemeCategory;
  id: string;
  isCurrentWeek: boolean;
  quizzes: Quiz[];
  title: string;
  weekStart: string;
}

export type ThemeCategory = (typeof ThemeCategory)[keyof typeof ThemeCategory];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ThemeCategory = {
  drugClass: 'drugClass',
  drugNews: 'drugNews',
} as const;

/**
 * Null on the last page.
 */
export type ThemePageNextCursor = string | null;

export interface ThemePage {
  items: Theme[];
  /** Null on the last page. */
  nextCursor: ThemePageNextCursor;
}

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

export type VerificationStatus = (typeof VerificationStatus)[keyof typeof VerificationStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VerificationStatus = {
  none: 'none',
  pending: 'pending',
  approved: 'approved',
  rejected: 'rejected',
} as const;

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

export type ListThemesParams = {
  /**
   * `nextCursor` of the previous page. Omit it for the first page.
   */
  cursor?: string;
};
