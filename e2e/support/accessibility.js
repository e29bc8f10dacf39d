import { AxeBuilder } from '@axe-core/playwright';

const CONTRAST_AND_LABEL_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'select-name',
];
// react-native-paper-dates keeps a transparent input without a label behind its calendar.
const CALENDAR_INPUT_SELECTOR = '[role="dialog"] input[readonly][maxlength="10"]';

/** Resolves to a description of each contrast or label violation in the rendered `page`. */
export async function findAccessibilityViolations(page) {
  // Legacy mode analyses within `page`; the default mode opens a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(CALENDAR_INPUT_SELECTOR)
    .withRules(CONTRAST_AND_LABEL_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}
