// A checklist entry is a template's item with its answer: the API's `ChecklistAnswerResponse`.
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { OPEN_STATUSES } from '../constants/orders';
import { formatQuantity } from './formatNumbers';

const BLANK_ANSWER = { isChecked: false, numberValue: null, textValue: null };

export function findChecklistTemplate(templates, deviceKind) {
  return templates.find(
    (template) => template.deviceKind.toLowerCase() === deviceKind?.toLowerCase(),
  );
}

export function isAnswered({ isChecked, numberValue, textValue }) {
  return isChecked || numberValue !== null || textValue !== null;
}

/** A text item holds remarks, so leaving it blank skips nothing. */
export function countSkippedChecks(entries) {
  return entries.filter((entry) => entry.type !== 'text' && !isAnswered(entry)).length;
}

/** A closed order keeps its checklist, of which the server stores the skipped items on sync. */
function isChecklistFinal({ status, syncState, checklistAnswers = [] }) {
  return !OPEN_STATUSES.includes(status) && !(syncState && checklistAnswers.length > 0);
}

/** Returns the items of `template` with their answers, then the answers to removed items. */
export function listChecklistEntries(order, template) {
  const answers = sortBy(order.checklistAnswers, 'position');
  if (!template || isChecklistFinal(order)) return answers;

  const givenAnswers = answers.filter(isAnswered);
  const templateEntries = template.items.map((item) => ({
    ...item,
    ...(givenAnswers.find(({ label }) => label === item.label) ?? BLANK_ANSWER),
    position: item.position,
  }));
  return unionBy(templateEntries, givenAnswers, 'label');
}

/** Returns the number with its unit, or the text. A tick and a blank answer have neither. */
export function formatAnswerValue({ numberValue, textValue, unit }) {
  if (numberValue === null) return textValue;
  return [formatQuantity(numberValue), unit].filter(Boolean).join('\u00A0');
}
