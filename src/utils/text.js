import deburr from 'lodash/deburr';

const SEPARATED_NUMBER_PATTERN = /^(PL)?[\s+().-]*\d[\d\s().-]*$/i;

export const compareNames = new Intl.Collator('pl').compare;

export function foldText(text) {
  return deburr(text).toLowerCase();
}

/** The server's search rule: it ignores case, diacritics and separators in numbers. */
export function matchesSearch(fieldValues, searchText) {
  if (!searchText) return true;
  const recordText = foldText(fieldValues.filter(Boolean).join(' '));
  const terms = foldText(searchText).split(/\s+/);
  return (
    terms.every((term) => recordText.includes(term)) ||
    (SEPARATED_NUMBER_PATTERN.test(searchText) &&
      recordText.includes(searchText.replace(/\D/g, '')))
  );
}

/** Joins the non-empty `parts` of a row's subtitle. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "Marek Wójcik" becomes "Marek W." */
export function abbreviateName(fullName) {
  const [firstName, ...otherNames] = fullName.split(/\s+/);
  return otherNames.length > 0 ? `${firstName} ${[...otherNames.at(-1)][0]}.` : firstName;
}
