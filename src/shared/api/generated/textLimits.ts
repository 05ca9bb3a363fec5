export const TEXT_LIMITS = {
  CurrentPassword: { minLength: 1, maxLength: 128 },
  EmailAddress: { minLength: 1, maxLength: 254 },
  NewPassword: { minLength: 10, maxLength: 128 },
};
