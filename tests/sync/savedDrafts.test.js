import { StackActions } from '@react-navigation/native';
import { act, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { fillField, navigate, pressControl, renderApp, restartApp, server } from '../support/app';
import { openOrderTab, openRoute } from '../support/drafts';
import { addCustomer, addOrder } from '../support/records';
import { waitForRequestBodies } from '../support/requests';
import { readStoredText } from '../support/storage';
import { waitForEmptyQueue } from './steps';

const FORMS = [
  {
    operationId: 'create_order',
    openForm: () => openRoute('technician', 'OrderEditor', { customer: addCustomer() }),
    label: 'Fault description',
    submitLabel: 'Create order',
  },
  {
    operationId: 'create_customer',
    openForm: () => openRoute('technician', 'CustomerEditor'),
    label: 'Name or company',
    submitLabel: 'Save customer',
  },
  {
    operationId: 'create_device',
    openForm: () => openRoute('technician', 'DeviceEditor', { customer: addCustomer() }),
    label: 'Type',
    submitLabel: 'Save device',
  },
  {
    operationId: 'create_note',
    async openForm() {
      const app = await openOrderTab(addOrder(), 'Notes');
      await pressControl('Add note');
      return app;
    },
    label: 'Note',
    submitLabel: 'Save note',
  },
  {
    operationId: 'create_order_signature',
    async openForm() {
      const app = await openOrderTab(addOrder(), 'Signature');
      await pressControl('Type', 'radio');
      return app;
    },
    label: "Signer's name",
    submitLabel: 'Save signature',
  },
];

/**
 * Submits the open form while the storage deletes nothing, which leaves both the queued write and
 * its draft. Returns the function that lets the write reach the server.
 */
async function submitAndKeepDraft({ keyValueStorage }, { operationId, submitLabel }) {
  const removeItem = jest.spyOn(keyValueStorage, 'removeItem').mockResolvedValue();
  const releaseSync = server.delayOperation('sync_mutations');
  await pressControl(submitLabel);
  await waitFor(() => expect(removeItem).toHaveBeenCalledWith(expect.stringContaining(':draft:')));
  expect(await readStoredText(keyValueStorage, 'user:')).toContain(operationId);
  removeItem.mockRestore();
  return releaseSync;
}

test.each(FORMS)('start-up deletes the draft of a queued $operationId', async (form) => {
  const { adapters } = await form.openForm();
  await fillField(form.label, 'Typed text');
  await submitAndKeepDraft(adapters, form);

  await restartApp(adapters);

  expect((await adapters.keyValueStorage.getAllKeys()).join()).not.toContain(':draft:');
});

describe('a draft that outlives the sync of its record', () => {
  const form = FORMS.find(({ operationId }) => operationId === 'create_customer');

  beforeEach(async () => {
    const { adapters, restartOnRoute } = await form.openForm();
    await fillField(form.label, 'Jan Lis');
    const releaseSync = await submitAndKeepDraft(adapters, form);
    releaseSync();
    await waitForEmptyQueue();
    await restartOnRoute();
  });

  test('creates no second one', async () => {
    await pressControl(form.submitLabel);

    await waitForRequestBodies('create_customer', 2);
    expect(server.listRecords('/customers')).toHaveLength(1);
  });

  test('creates another record that is typed over it', async () => {
    await fillField(form.label, 'Ewa Kot');

    await pressControl(form.submitLabel);

    await waitForRequestBodies('create_customer', 2);
    expect(server.listRecords('/customers')).toHaveLength(2);
  });
});

test('two open forms with one draft key create two records', async () => {
  const customer = addCustomer();
  await openRoute('technician', 'DeviceEditor', { customer });
  await fillField('Type', 'Printer');
  await navigate('UnsyncedChanges');
  await navigate('DeviceEditor', { customer });
  await fillField('Type', 'Scanner');
  await pressControl('Save device');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('DeviceDetail'));
  await act(async () => navigationRef.dispatch(StackActions.pop(2)));

  await pressControl('Save device');

  const [firstBody, secondBody] = await waitForRequestBodies('create_device', 2);
  expect(secondBody.id).not.toBe(firstBody.id);
});

describe('a phone with a queue and a draft that has no recordId', () => {
  beforeEach(async () => {
    const adapters = await renderApp({ role: 'technician' });
    const { keyValueStorage } = adapters;
    const { user, company } = JSON.parse(await keyValueStorage.getItem('profile'));
    const storeJson = (key, value) =>
      keyValueStorage.setItem(`user:${company.id}:${user.id}:${key}`, JSON.stringify(value));
    const mutation = {
      id: crypto.randomUUID(),
      type: 'create_customer',
      payload: { id: crypto.randomUUID(), name: 'Queued name' },
      occurredAt: new Date().toISOString(),
      context: { customerName: 'Queued name', userId: user.id, userName: user.name },
    };
    await storeJson('writeQueue', { version: 1, mutations: [mutation] });
    await storeJson('draft:newCustomer', { version: 1, values: { name: 'Draft', city: 'Łódź' } });
    await restartApp(adapters);
  });

  test('sends the queue', async () => {
    await waitForEmptyQueue();

    expect(server.listRecords('/customers')).toMatchObject([{ name: 'Queued name' }]);
  });

  test('saves the draft', async () => {
    await navigate('CustomerEditor');

    await pressControl('Save customer');

    await waitFor(() =>
      expect(server.listRecords('/customers')).toContainEqual(
        expect.objectContaining({ name: 'Draft', city: 'Łódź' }),
      ),
    );
  });
});
