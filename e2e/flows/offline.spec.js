import path from 'node:path';

import {
  clickButton,
  clickTab,
  disconnectApi,
  expect,
  navigate,
  reconnectApi,
  test,
} from '../support';
import {
  addLabour,
  addNote,
  createAssignedOrder,
  openListedOrder,
  waitForWorkingSet,
} from '../support/orders';

const PHOTO_PATH = path.join(__dirname, '../../assets/logo.png');

async function openAppOffline(openApp) {
  const page = await openApp('technician');
  await waitForWorkingSet(page);
  await disconnectApi(page);
  await page.reload();
  return page;
}

async function addCustomer(page, { name, email = '' }) {
  await clickTab(page, 'Customers');
  await clickButton(page, 'New customer');
  await page.getByLabel('Name or company').fill(name);
  await page.getByLabel('E-mail').fill(email);
  await clickButton(page, 'Save customer');
}

async function addDevice(page, kind) {
  await clickTab(page, 'Devices');
  await clickButton(page, 'New device');
  await page.getByLabel('Type', { exact: true }).fill(kind);
  await clickButton(page, 'Save device');
}

async function addPhoto(page) {
  await clickTab(page, 'Photos');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'From library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'After, photo 1' })).toBeVisible();
}

async function drawSignature(page) {
  await clickTab(page, 'Signature');
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 100 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 120, y: 40 } });
  await pad.hover({ position: { x: 220, y: 110 } });
  await page.mouse.up();
  await page.getByLabel("Signer's name").fill('Jan Lis');
  await clickButton(page, 'Save signature');
  await expect(page.getByRole('button', { name: 'Sign again' })).toBeVisible();
}

async function restartAndSync(page) {
  await page.reload();
  await navigate(page, 'UnsyncedChanges');
  await reconnectApi(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
}

test('a whole visit done offline reaches the server once after a restart', async ({
  workspace,
  openApp,
}) => {
  const order = await createAssignedOrder(workspace);
  const page = await openAppOffline(openApp);

  await openListedOrder(page, order);
  await clickButton(page, 'Start work');
  await addLabour(page, { name: 'Service hour', unitNet: '100' });
  await clickButton(page, 'Increase: Service hour');
  await clickButton(page, 'Describe');
  await page.getByLabel('What was done').fill('Replaced the pickup roller');
  await clickButton(page, 'Save');
  await addPhoto(page);
  await addNote(page, 'Use the yard entrance');
  await drawSignature(page);
  await clickTab(page, 'Overview');
  await clickButton(page, 'Finish visit');
  await expect(page.getByText('Handed over · Piekarnia Kłos')).toBeVisible();
  await restartAndSync(page);

  expect(await workspace.office.get(`/orders/${order.id}`)).toMatchObject({
    statusHistory: ['assigned', 'in_progress', 'done', 'handed_over'].map((status) => ({ status })),
    lines: [{ name: 'Service hour', qty: '2' }],
    workPerformed: 'Replaced the pickup roller',
    photos: [{ stage: 'after' }],
    signature: { signerName: 'Jan Lis', totalGross: '246.00', isOutdated: false },
  });
  expect((await workspace.office.get('/notes')).items).toMatchObject([
    { text: 'Use the yard entrance' },
  ]);
});

test('a customer, device and order created offline are linked and numbered on sync', async ({
  workspace,
  openApp,
}) => {
  const page = await openAppOffline(openApp);

  await addCustomer(page, { name: 'Jan Lis' });
  await addDevice(page, 'Kocioł');
  await clickButton(page, 'New order');
  await page.getByLabel('Fault description').fill('No hot water');
  await clickButton(page, 'Create order');
  await expect(page.getByRole('heading', { name: 'Number pending' })).toBeVisible();
  await restartAndSync(page);

  expect((await workspace.office.get('/orders')).items).toMatchObject([
    { number: expect.stringMatching(/^ZS\/1\//), customerName: 'Jan Lis', deviceName: 'Kocioł' },
  ]);
});

test('work on an order that was reassigned meanwhile is applied on Retry', async ({
  workspace,
  openApp,
}) => {
  const order = await createAssignedOrder(workspace);
  const assignTo = (role) =>
    workspace.office.patch(`/orders/${order.id}`, { technicianId: workspace[role].user.id });
  const page = await openAppOffline(openApp);
  await openListedOrder(page, order);
  await clickButton(page, 'Start work');
  await addNote(page, 'Use the yard entrance');
  await assignTo('owner');
  await clickButton(page, 'View');
  await reconnectApi(page);
  await expect(
    page.getByText(`The office gave this order to ${workspace.owner.user.name}.`),
  ).toBeVisible();

  await assignTo('technician');
  await clickButton(page, 'Retry');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect((await workspace.office.get('/notes')).items).toHaveLength(1);
});

test('a line for an order that was cancelled meanwhile stays readable, with the reason', async ({
  workspace,
  openApp,
}) => {
  const order = await createAssignedOrder(workspace);
  const page = await openAppOffline(openApp);
  await openListedOrder(page, order);
  await addLabour(page, { name: 'Service hour', unitNet: '100' });
  await workspace.office.post(`/orders/${order.id}/status`, { status: 'cancelled' });

  await clickButton(page, 'View');
  await reconnectApi(page);

  await expect(page.getByText('Someone changed this order to “Cancelled”')).toBeVisible();
  await expect(page.getByText('Service hour · × 1 · 100,00 zł')).toBeVisible();
});

test('a new customer whose e-mail address is refused can be sent without it', async ({
  workspace,
  openApp,
}) => {
  const page = await openAppOffline(openApp);
  await addCustomer(page, { name: 'Jan Lis', email: 'jan@firma.local' });
  await addDevice(page, 'Kocioł');
  await page.getByText('Offline. 2 changes will sync later.').last().waitFor();
  await page.reload();
  await navigate(page, 'UnsyncedChanges');
  await reconnectApi(page);

  await clickButton(page, 'Send without the e-mail address');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect((await workspace.office.get('/devices')).items).toMatchObject([
    { kind: 'Kocioł', customerName: 'Jan Lis' },
  ]);
});
