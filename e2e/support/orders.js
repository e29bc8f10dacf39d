import { expect } from '@playwright/test';

import { waitForStoredText } from './app';
import { clickButton, clickTab } from './controls';

/** Creates an order for a new customer "Piekarnia Kłos", assigned to the technician. */
export async function createAssignedOrder(workspace, fields) {
  const customer = await workspace.office.post('/customers', { name: 'Piekarnia Kłos' });
  return workspace.office.post('/orders', {
    customerId: customer.id,
    technicianId: workspace.technician.user.id,
    location: 'mobile',
    fault: 'Paper jams in tray 2',
    ...fields,
  });
}

export async function openListedOrder(page, order) {
  await clickTab(page, 'Orders');
  await page.getByRole('button', { name: order.number }).click();
}

/** From Today, creates a customer and an order without a device. */
export async function createFirstOrder(page, { customerName }) {
  await clickButton(page, 'New order');
  await clickButton(page, 'Customer');
  await clickButton(page, 'New customer');
  await page.getByLabel('Name or company').fill(customerName);
  await clickButton(page, 'Save customer');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByLabel('Fault description').fill('Does not charge');
  await clickButton(page, 'Create order');
}

export async function addLabour(page, { name, unitNet }) {
  await clickTab(page, 'Work');
  await clickButton(page, 'Add labour');
  await clickButton(page, 'Custom item');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Net price', { exact: true }).fill(unitNet);
  await clickButton(page, 'Add to order');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function addNote(page, text) {
  await clickTab(page, 'Notes');
  await clickButton(page, 'Add note');
  await page.getByLabel('Note', { exact: true }).fill(text);
  await clickButton(page, 'Save note');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function waitForWorkingSet(page) {
  return waitForStoredText(page, 'workingSet');
}
