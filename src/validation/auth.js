import { object, string } from 'yup';

import { createEmailRule, createNewPasswordRule, createTextRule, MAX_LENGTHS } from './rules';

export const signInSchema = object({
  workspaceCode: createTextRule(MAX_LENGTHS.code).required('required'),
  email: createEmailRule().required('required'),
  password: string().required('required'),
});

export const registrationSchema = object({
  companyName: createTextRule().required('required'),
  name: createTextRule().required('required'),
  email: createEmailRule().required('required'),
  password: createNewPasswordRule(),
});

function normalizeServerUrl(text) {
  return (text.includes('://') ? text : `https://${text}`).replace(/\/+$/, '');
}

export const serverAddressSchema = object({
  serverUrl: createTextRule()
    .transform((value) => value && normalizeServerUrl(value))
    .matches(/^https?:\/\/[\w.:[\]-]+(\/[\w./-]*)?$/, 'invalid_url'),
});
