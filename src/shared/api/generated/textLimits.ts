export const TEXT_LIMITS = {
  CurrentPassword: { minLength: 1, maxLength: 128 },
  DeviceToken: { minLength: 1, maxLength: 512 },
  EmailAddress: { minLength: 1, maxLength: 254 },
  MessageBody: { minLength: 1, maxLength: 2000 },
  NewPassword: { minLength: 10, maxLength: 128 },
  ReceiptText: { minLength: 1, maxLength: 20000 },
  ReplyBody: { minLength: 1, maxLength: 3000 },
  SheetSearchText: { minLength: 1, maxLength: 100 },
  ThreadBody: { minLength: 1, maxLength: 5000 },
  ThreadTitle: { minLength: 5, maxLength: 120 },
};
