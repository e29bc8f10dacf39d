import { i18n, NAMESPACES } from '../i18n';

// Each namespace translates its own area's codes, under `errors` and `fieldErrors`.
function translateCode(group, code, values) {
  const defaultValue = i18n.t(`${group}.unknown`);
  return i18n.t(`${group}.${code}`, { ns: NAMESPACES, replace: values, defaultValue });
}

/** Returns the user's text for a refusal or a thrown error. */
export function getErrorMessage(error) {
  return translateCode('errors', error.code, error.details);
}

export function getFieldErrorMessage(code) {
  return translateCode('fieldErrors', code);
}
