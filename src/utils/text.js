import deburr from 'lodash/deburr';

const SEPARATED_NUMBER_PATTERN = /^(PL)?[\s+().-]*\d[\d\s().-]*$/i;
const INITIAL_LETTERS_PATTERN = /^[a-ząćęłńóśźż]{1,2}$/i;

export const compareNames = new Intl.Collator('pl').compare;

export function foldText(text) {
  return deburr(text).toLowerCase();
}

/**
 * Returns a predicate of folded text that follows the server's search rule: it ignores separators
 * in numbers, and one or two letters match only the start of a word.
 */
export function createSearchMatcher(searchText) {
  const terms = foldText(searchText).split(/\s+/);
  if (INITIAL_LETTERS_PATTERN.test(searchText)) {
    const wordCharacters = searchText.length > 1 ? 'a-z' : 'a-z0-9';
    const wordStartPattern = new RegExp(`(^|[^${wordCharacters}])${terms[0]}`);
    return (text) => wordStartPattern.test(text);
  }
  const digits = SEPARATED_NUMBER_PATTERN.test(searchText) ? searchText.replace(/\D/g, '') : null;
  return (text) =>
    terms.every((term) => text.includes(term)) || (digits !== null && text.includes(digits));
}

export function matchesSearch(fieldValues, searchText) {
  if (!searchText) return true;
  return createSearchMatcher(searchText)(foldText(fieldValues.filter(Boolean).join(' ')));
}

/** Joins the non-empty `parts` of a row's subtitle. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "Marek Wójcik" becomes "Marek W." */
export function abbreviateName(fullName) {
  const [firstName, ...otherNames] = fullName.split(/\s+/);
  return otherNames.length > 0 ? `${firstName}\u00A0${[...otherNames.at(-1)][0]}.` : firstName;
}
