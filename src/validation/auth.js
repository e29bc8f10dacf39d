import { object, string } from 'yup';

import { createEmailRule, createNewPasswordRule, createTextRule, MAX_LENGTHS } from './rules';

export const accountSchema = object({
  workspaceCode: createTextRule(MAX_LENGTHS.code).required('required'),
  email: createEmailRule().required('required'),
});

export const signInSchema = accountSchema.shape({ password: string().required('required') });

export const accountCodeSchema = accountSchema.shape({
  code: createTextRule()
    .transform((value) => value && value.replace(/\s/g, ''))
    .required('required')
    .matches(/^\d{8}$/, 'invalid_code_format'),
  password: createNewPasswordRule(),
});

export const registrationSchema = object({
  companyName: createTextRule().required('required'),
  name: createTextRule().required('required'),
  email: createEmailRule().required('required'),
  password: createNewPasswordRule(),
});

// A private or loopback IPv4 address, a `.local` name, or a name without a domain.
const LOCAL_URL_PATTERN =
  /^http:\/\/(((10|127)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|[a-z][\w-]*(\.local)?)([:/]|$)/i;

function normalizeServerUrl(text) {
  return (text.includes('://') ? text : `https://${text}`).replace(/\/+$/, '');
}

export const serverAddressSchema = object({
  serverUrl: createTextRule()
    .transform((value) => value && normalizeServerUrl(value))
    .matches(/^https?:\/\/[\w.:[\]-]+(\/[\w./-]*)?$/, 'invalid_url')
    .test(
      'https',
      'https_required',
      (url) => !url?.startsWith('http:') || LOCAL_URL_PATTERN.test(url),
    ),
});
