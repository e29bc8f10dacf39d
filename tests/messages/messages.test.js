import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, server } from '../support/app';
import { addCustomer, addOrder, buildOrderLine } from '../support/records';

const CONTACTS = { phone: '+48600100200', email: 'klos@example.com' };
const TEMPLATE = {
  key: 'ready_for_pickup',
  subject: 'Odbiór',
  body: 'Zlecenie jest gotowe',
  placeholders: ['orderNumber'],
};

function setAvailableChannels(availableChannels) {
  server.setHandler('get_message_channels', () => ({ availableChannels }));
}

function addStatusLinkTemplate() {
  server.setHandler('list_message_templates', () => [
    TEMPLATE,
    { ...TEMPLATE, key: 'status_link' },
  ]);
}

async function openComposer({ role, contacts = CONTACTS } = {}) {
  const params = { customerId: addCustomer(contacts).id };
  const adapters = await renderApp({ role, route: 'MessageComposer', params });
  await screen.findByRole('radio', { name: 'Ready for pickup' });
  return adapters;
}

async function sendSms(text) {
  await fillField('Text', text);
  await pressControl('Send SMS');
}

async function openMessage(fields) {
  const message = server.addRecord('/messages', { recipient: CONTACTS.email, ...fields });
  await renderApp({ route: 'MessageDetail', params: { messageId: message.id } });
  return message;
}

function openTemplateEditor() {
  return renderApp({ route: 'MessageTemplateEditor', params: { templateKey: TEMPLATE.key } });
}

beforeEach(() => {
  setAvailableChannels(['email', 'sms']);
  server.setHandler('list_message_templates', () => [TEMPLATE]);
  server.setHandler('render_message_template', () => TEMPLATE);
});

describe('composer', () => {
  test('marking a workshop order as done offers the ready message', async () => {
    const order = addOrder({ location: 'workshop', lines: [buildOrderLine()] });
    await renderApp({ route: 'OrderDetail', params: { orderId: order.id } });
    await pressControl('Mark as done');

    await pressControl('Notify customer');

    expect(await screen.findByDisplayValue(TEMPLATE.body)).toBeOnTheScreen();
    const [{ path, query }] = server.listCalls('render_message_template');
    expect([path.templateKey, query.get('orderId')]).toEqual(['ready_for_pickup', order.id]);
  });

  test('a message without an order does not offer the status link', async () => {
    addStatusLinkTemplate();

    await openComposer();

    expect(screen.queryByRole('radio', { name: 'Status link' })).not.toBeOnTheScreen();
  });

  test('a message about an order offers the status link', async () => {
    addStatusLinkTemplate();
    const { id: orderId, customerId } = addOrder();

    await renderApp({ route: 'MessageComposer', params: { customerId, orderId } });

    expect(await screen.findByRole('radio', { name: 'Status link' })).toBeOnTheScreen();
  });

  test('a template asks before it replaces typed text', async () => {
    await openComposer();
    await fillField('Text', 'Own text');

    await pressControl('Ready for pickup', 'radio');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Own text')).toBeOnTheScreen();
  });

  test('text typed while a template loads is not replaced without a question', async () => {
    await openComposer();
    const releaseCalls = server.delayOperation('render_message_template');
    await pressControl('Ready for pickup', 'radio');
    await fillField('Text', 'Own text');

    releaseCalls();

    expect(await screen.findByText('Replace what you typed?')).toBeOnTheScreen();
  });

  test('an SMS of more than 10 parts is a field error', async () => {
    await openComposer();

    await sendSms('ż'.repeat(671));

    expect(await screen.findByText(/too long for an SMS/)).toBeOnTheScreen();
    expect(screen.getByText('11 SMS parts')).toBeOnTheScreen();
  });

  test('a refusal is explained and the text stays', async () => {
    server.refuseOperation('create_message', { code: 'daily_message_limit_exceeded' });
    await openComposer();

    await sendSms('Hello');

    expect(await screen.findByText(/message limit is used up/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });

  test.each([
    ['Hello', ['Hello']],
    ['Edited', ['Hello', 'Edited']],
  ])('after a lost response, sending "%s" leaves %j', async (text, expectedBodies) => {
    await openComposer();
    server.dropNextResponse('create_message');
    await sendSms('Hello');
    await screen.findByText(/Cannot reach the server/);

    await sendSms(text);

    await screen.findByText('Message queued for sending');
    expect(server.listRecords('/messages').map(({ body }) => body)).toEqual(expectedBodies);
  });

  test("without a gateway, the phone's SMS app opens and nothing is stored", async () => {
    setAvailableChannels(['email']);
    const { system } = await openComposer();
    await fillField('Text', 'A & B?');

    await pressControl('Open SMS app');

    await screen.findByRole('tab', { name: 'Today' });
    expect(system.openUrl).toHaveBeenCalledWith('sms:+48600100200&body=A%20%26%20B%3F');
    expect(server.listCalls('create_message')).toEqual([]);
    expect(screen.queryByText('Message queued for sending')).not.toBeOnTheScreen();
  });

  test("offline, an e-mail opens in the phone's mail app", async () => {
    const { system } = await openComposer({ contacts: { email: 'klos+biuro@example.com' } });
    server.setReachable(false);
    await pressControl('Ready for pickup', 'radio');
    await fillField('Subject', 'A&bcc=B');
    await fillField('Text', 'Hello');

    await pressControl('Open mail app');

    const expectedUrl = 'mailto:klos%2Bbiuro@example.com?subject=A%26bcc%3DB&body=Hello';
    await waitFor(() => expect(system.openUrl).toHaveBeenCalledWith(expectedUrl));
  });

  test("offline, a demo does not offer the phone's SMS app", async () => {
    server.company.isDemo = true;
    await openComposer();
    server.setReachable(false);

    await pressControl('Ready for pickup', 'radio');

    expect(await screen.findByRole('button', { name: /Needs connection/ })).toBeDisabled();
  });

  test('the text stays if the phone has no SMS app', async () => {
    setAvailableChannels([]);
    const { system } = await openComposer();
    system.openUrl.mockRejectedValue(new Error('No activity handles the intent.'));
    await fillField('Text', 'Hello');

    await pressControl('Open SMS app');

    expect(await screen.findByText(/has no app that can open it/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });

  test('a technician is referred to the office for a missing contact', async () => {
    await openComposer({ role: 'technician', contacts: {} });

    expect(screen.getByText(/no phone number. Ask the office/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add' })).not.toBeOnTheScreen();
  });
});

describe('message', () => {
  test('a live event shows the failure and its reason', async () => {
    const message = await openMessage({ status: 'queued' });
    await screen.findByText('Queued');

    Object.assign(message, { status: 'failed', failureCode: 'recipient_rejected' });
    server.publishChanges({ entity: 'message', id: message.id });

    expect(await screen.findByText(/address or number was rejected/)).toBeOnTheScreen();
  });

  test('Resend queues a failed message', async () => {
    const message = await openMessage({ status: 'failed', failureCode: 'tls_failed' });
    server.setHandler('resend_message', () =>
      Object.assign(message, { status: 'queued', failureCode: null }),
    );

    await pressControl('Resend');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend' })).not.toBeOnTheScreen();
  });

  test("a demo's message is labelled as simulated, not as sent", async () => {
    await openMessage({ status: 'sent', isSimulated: true });

    expect(await screen.findByText('Simulated')).toBeOnTheScreen();
    expect(screen.queryByText('Sent')).not.toBeOnTheScreen();
  });
});

describe('template editor', () => {
  test('a placeholder is inserted at the cursor', async () => {
    await openTemplateEditor();
    const nativeEvent = { selection: { start: 0, end: 'Zlecenie'.length } };
    fireEvent(await screen.findByDisplayValue(TEMPLATE.body), 'selectionChange', { nativeEvent });

    await pressControl('Order number');

    expect(await screen.findByDisplayValue('{orderNumber} jest gotowe')).toBeOnTheScreen();
  });

  test('an unknown placeholder is a field error', async () => {
    const details = { fields: [{ path: 'body', code: 'unknown_placeholder' }] };
    server.refuseOperation('update_message_template', {
      status: 422,
      code: 'validation_failed',
      details,
    });
    await openTemplateEditor();
    await fillField('Text', '{numer}');

    await pressControl('Save template');

    expect(await screen.findByText(/names in braces is unknown/)).toBeOnTheScreen();
  });

  test('a reset shows the default text', async () => {
    server.setHandler('list_message_templates', () => [
      { ...TEMPLATE, body: 'Własny tekst', isCustomized: true },
    ]);
    server.setHandler('reset_message_template', () => TEMPLATE);
    await openTemplateEditor();

    await pressControl('Restore the default text');
    await pressControl('Restore');

    expect(await screen.findByDisplayValue(TEMPLATE.body)).toBeOnTheScreen();
  });
});
