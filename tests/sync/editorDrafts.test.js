import { screen } from '@testing-library/react-native';

import { ROUTE_SAMPLES } from '../platform/routeSamples';
import { fillField, pressControl, server } from '../support/app';
import { addContract, addCopier } from '../support/contracts';
import { openOrderTab, openRoute, waitForNoDrafts } from '../support/drafts';
import { addCustomer, addOrder } from '../support/records';
import { listRequestBodies, waitForRequestBodies } from '../support/requests';
import { SAMPLE_ID } from '../support/sampleId';
import { serveSampleResponses } from '../support/sampleResponses';
import { waitForCachedText } from '../support/storage';

async function typeAndRestart({ route, params, fields, label }) {
  serveSampleResponses(fields);
  const { restartOnRoute } = await openRoute('owner', route, params);
  await fillField(label, 'Typed text');
  await restartOnRoute();
}

test.each([
  { name: 'checklist', route: 'ChecklistEditor', label: 'Device type' },
  { name: 'contract', route: 'ContractEditor', label: 'Contract name' },
  { name: 'payable', route: 'PayableEditor', label: 'Note' },
  {
    name: 'payable of a PZ',
    route: 'PayableEditor',
    label: 'Note',
    params: { stockDocumentId: SAMPLE_ID },
  },
  { name: 'product', route: 'ProductEditor', label: 'Name' },
])('a new $name is restored after termination', async (form) => {
  await typeAndRestart(form);

  expect(await screen.findByLabelText(form.label)).toHaveDisplayValue('Typed text');
});

test.each([
  { route: 'CompanySettings', label: 'Company name' },
  { route: 'ContractEditor', label: 'Contract name' },
  { route: 'CustomerEditor', label: 'Name or company' },
  { route: 'DeviceEditor', label: 'Model' },
  { route: 'MessageTemplateEditor', label: 'Text' },
  { route: 'PayableEditor', label: 'Note' },
  { route: 'ProductEditor', label: 'Name' },
])('an edit in $route is restored after termination', async (form) => {
  await typeAndRestart({ ...form, ...ROUTE_SAMPLES[form.route] });

  expect(await screen.findByLabelText(form.label)).toHaveDisplayValue('Typed text');
});

test('an edit of a note is restored after termination', async () => {
  const order = addOrder();
  server.addRecord('/notes', { orderId: order.id, customerId: order.customerId, text: 'Saved' });
  const { restartOnRoute } = await openOrderTab(order, 'Notes', 'owner');
  await pressControl('Edit note');
  await fillField('Note', 'Typed text');

  await restartOnRoute();
  await pressControl('Edit note');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Typed text');
});

describe('an edit of an order', () => {
  async function editFault(order) {
    const app = await openRoute('owner', 'OrderEditor', { orderId: order.id });
    await fillField('Fault description', 'Typed text');
    return app;
  }

  test('sends only the changed field after it is restored', async () => {
    const { restartOnRoute } = await editFault(addOrder());
    await restartOnRoute();

    await pressControl('Save');

    expect(await waitForRequestBodies('update_order')).toEqual([{ fault: 'Typed text' }]);
  });

  test("is not restored over a colleague's newer change", async () => {
    const order = addOrder();
    const { adapters, restartOnRoute } = await editFault(order);
    order.fault = 'Newer text';
    server.publishChanges({ entity: 'order', id: order.id });
    await waitForCachedText(adapters, 'Newer text');

    await restartOnRoute();

    expect(await screen.findByLabelText('Fault description')).toHaveDisplayValue('Newer text');
  });
});

describe('a new product', () => {
  async function typeProduct() {
    const app = await openRoute('owner', 'ProductEditor');
    await fillField('Name', 'Roller');
    await fillField('SKU', 'ROL-1');
    await fillField('Net price', '48');
    return app;
  }

  async function restartAfterLostResponse() {
    const { restartOnRoute } = await typeProduct();
    server.dropNextResponse('create_product');
    await pressControl('Save product');
    await screen.findByText(/Cannot reach the server/);
    await restartOnRoute();
    return { restartOnRoute };
  }

  async function typeOtherProduct() {
    await fillField('Name', 'Fuser');
    await fillField('SKU', 'FUS-1');
  }

  test('that was never sent is saved without an update', async () => {
    const { adapters, restartOnRoute } = await typeProduct();
    await restartOnRoute();

    await pressControl('Save product');

    await waitForRequestBodies('create_product');
    await waitForNoDrafts(adapters);
    expect(listRequestBodies('update_product')).toEqual([]);
  });

  test('whose create response was lost is restored with a warning', async () => {
    await restartAfterLostResponse();

    expect(screen.getByText(/may already have been saved/)).toBeOnTheScreen();
  });

  test('whose create response was lost is saved once, with a later edit', async () => {
    await restartAfterLostResponse();

    await fillField('Name', 'Pickup roller');
    await pressControl('Save product');
    await pressControl('Update that entry');

    await screen.findByRole('heading', { name: 'Pickup roller' });
    expect(server.listRecords('/products')).toMatchObject([{ name: 'Pickup roller' }]);
  });

  test('whose create response was lost is not replaced by another one typed over it', async () => {
    const { restartOnRoute } = await restartAfterLostResponse();
    await typeOtherProduct();
    await restartOnRoute();

    await pressControl('Save product');
    await pressControl('Save as a new entry');

    await screen.findByRole('heading', { name: 'Fuser' });
    const productNames = server.listRecords('/products').map(({ name }) => name);
    expect(productNames.sort()).toEqual(['Fuser', 'Roller']);
  });

  test('whose create response was lost is not updated to another kind', async () => {
    await restartAfterLostResponse();
    await pressControl('Service', 'radio');
    await fillField('Name', 'Cleaning');

    await pressControl('Save product');
    await pressControl('Update that entry');

    await screen.findByText(/already saved with another type/);
    expect(server.listRecords('/products')).toMatchObject([{ kind: 'part', name: 'Roller' }]);
  });

  test('whose create response was lost is not sent if the user keeps editing', async () => {
    await restartAfterLostResponse();
    await typeOtherProduct();

    await pressControl('Save product');
    await pressControl('Keep editing');

    await screen.findByRole('button', { name: 'Save product', disabled: false, busy: false });
    expect(server.listCalls('create_product')).toHaveLength(1);
  });

  test("whose create response was lost keeps a colleague's later price when saved again", async () => {
    await restartAfterLostResponse();
    server.listRecords('/products')[0].priceNet = '55.00';

    await pressControl('Save product');

    await screen.findByRole('heading', { name: 'Roller' });
    expect(server.listRecords('/products')).toMatchObject([{ priceNet: '55.00' }]);
  });

  test('that the server refused is restored as unsaved', async () => {
    const { restartOnRoute } = await typeProduct();
    server.refuseOperation('create_product', { code: 'unsynced_changes' });
    await pressControl('Save product');
    await screen.findByText(/An earlier change/);

    await restartOnRoute();

    expect(screen.getByText('Your unsaved changes were restored.')).toBeOnTheScreen();
  });
});

test("a restored contract that names another customer does not change the first one's fee", async () => {
  addCustomer({ name: 'Jan Lis' });
  const { restartOnRoute } = await openRoute('owner', 'ContractEditor', {
    customer: addCustomer({ name: 'Ewa Kot' }),
  });
  await fillField('Contract name', 'Copier service');
  await fillField(/^Monthly/, '300');
  server.dropNextResponse('create_contract');
  await pressControl('Save contract');
  await screen.findByText(/Cannot reach the server/);
  await restartOnRoute();

  await pressControl(/Ewa Kot/);
  await pressControl(/Jan Lis/);
  await fillField(/^Monthly/, '900');
  await pressControl('Save contract');
  await pressControl('Update that entry');

  await screen.findByText(/already saved for another customer/);
  expect(server.listRecords('/contracts')).toMatchObject([{ monthlyNet: '300' }]);
});

test('an edit of a message template after its reset is restored after termination', async () => {
  const defaultTemplate = { key: 'ready_for_pickup', subject: 'Odbiór', body: 'Gotowe' };
  let template = { ...defaultTemplate, body: 'Własny tekst', isCustomized: true };
  server.setHandler('list_message_templates', () => [template]);
  server.setHandler('reset_message_template', () => (template = defaultTemplate));
  const app = await openRoute('owner', 'MessageTemplateEditor', { templateKey: template.key });
  await pressControl('Restore the default text');
  await pressControl('Restore');
  await screen.findByDisplayValue('Gotowe');
  await fillField('Text', 'Typed text');

  await app.restartWithoutCache();

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Typed text');
});

test("a restored change of a contract's fee shows the month from which it applies", async () => {
  const contractId = addContract(addCopier()).id;
  const { restartOnRoute } = await openRoute('owner', 'ContractEditor', { contractId });
  await fillField('Monthly fee, net', '350');

  await restartOnRoute();

  await screen.findByDisplayValue('350');
  expect(screen.getByRole('combobox', { name: /apply from/ })).toBeOnTheScreen();
});

describe('a message', () => {
  const TEMPLATE = { key: 'ready_for_pickup', subject: 'Odbiór', body: 'Zlecenie jest gotowe' };

  async function openComposer() {
    server.setHandler('get_message_channels', () => ({ availableChannels: ['sms'] }));
    server.setHandler('render_message_template', () => TEMPLATE);
    const customerId = addCustomer({ phone: '+48600100200' }).id;
    const app = await openRoute('owner', 'MessageComposer', {
      customerId,
      templateKey: TEMPLATE.key,
    });
    await screen.findByDisplayValue(TEMPLATE.body);
    return app;
  }

  test('is restored in place of its template after termination', async () => {
    const { restartOnRoute } = await openComposer();
    await fillField('Text', 'Typed text');

    await restartOnRoute();
    await pressControl('Send SMS');

    expect(await waitForRequestBodies('create_message')).toMatchObject([{ body: 'Typed text' }]);
    expect(server.listCalls('render_message_template')).toHaveLength(1);
  });

  test('whose response was lost is sent with the same id after termination', async () => {
    const { restartOnRoute } = await openComposer();
    await fillField('Text', 'Typed text');
    server.dropNextResponse('create_message');
    await pressControl('Send SMS');
    await screen.findByText(/Cannot reach the server/);

    await restartOnRoute();
    await pressControl('Send SMS');

    const [firstBody, secondBody] = await waitForRequestBodies('create_message', 2);
    expect(secondBody).toEqual(firstBody);
  });

  test('has no draft while it is an unchanged template, whose amounts can become old', async () => {
    const { adapters } = await openComposer();

    await waitForNoDrafts(adapters);
  });

  test('has no draft while it is being sent, so a restart cannot send it twice', async () => {
    const { adapters } = await openComposer();
    await fillField('Text', 'Typed text');
    server.delayOperation('create_message');

    await pressControl('Send SMS');

    await waitForNoDrafts(adapters);
  });
});
