export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function clickTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Clicks the row of the open sheet that has the title `text`. */
export function clickSheetAction(page, text) {
  return page.getByRole('dialog').getByText(text, { exact: true }).click();
}

export async function clickMenuAction(page, label) {
  await clickButton(page, 'More actions');
  await clickSheetAction(page, label);
}

export function getHeadline(page, label) {
  return page.getByRole('group', { name: label });
}
