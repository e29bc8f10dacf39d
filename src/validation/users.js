import { mixed, object, string } from 'yup';

import { createDecimalRule, createEmailRule, createNewPasswordRule, createTextRule } from './rules';

export const profileSchema = object({ name: createTextRule().required('required') });

export const userSchema = profileSchema.shape({
  email: createEmailRule().required('required'),
  commissionPct: createDecimalRule({
    decimalPlaces: 2,
    lessThan: '100.01',
    maximumCode: 'percent_too_large',
  }).required('required'),
});

/** `isInvitation(access)` tells whether that value of the `access` field needs no password. */
export function createNewUserSchema(isInvitation) {
  return userSchema.shape({
    password: mixed().when('access', { is: isInvitation, otherwise: createNewPasswordRule }),
  });
}

export const newPasswordSchema = object({ newPassword: createNewPasswordRule() });

export const passwordChangeSchema = newPasswordSchema.shape({
  currentPassword: string().required('required'),
});
