import { screen, waitFor } from '@testing-library/react-native';

import { fillField, navigate, pressControl, renderApp, server } from '../support/app';
import { openOrder } from '../support/orders';
import { addCustomer, addOrder, buildOrderLine } from '../support/records';
import { waitForRequestBodies } from '../support/requests';

const STATUS_URL = 'https://serwo.example/s/token';

jest.mock('expo-camera', () => {
  const getPermission = async () => ({ granted: false, canAskAgain: false });
  return {
    useCameraPermissions: require('expo').createPermissionHook({
      getMethod: getPermission,
      requestMethod: getPermission,
    }),
  };
});

async function startNewOrder() {
  const adapters = await renderApp({ route: 'OrderEditor', params: { customer: addCustomer() } });
  await fillField('Fault description', 'Does not charge');
  return adapters;
}

describe('intake details', () => {
  test('show on an order that is created offline', async () => {
    await startNewOrder();
    server.setReachable(false);

    await pressControl(/^More details/);
    await fillField('Accessories', 'Charger');
    await fillField('Cost limit (gross)', '1 200,5');
    await pressControl('Create order');

    expect(await screen.findByText('1 200,50 zł')).toBeOnTheScreen();
    expect(screen.getByText('Charger')).toBeOnTheScreen();
  });

  test('a cleared cost limit is sent as null', async () => {
    const order = addOrder({ costLimitGross: '400.00' });
    await renderApp({ route: 'OrderEditor', params: { orderId: order.id } });

    await fillField('Cost limit (gross)', '');
    await pressControl('Save');

    expect(await waitForRequestBodies('update_order')).toEqual([{ costLimitGross: null }]);
  });
});

describe('documents', () => {
  test('a new workshop order prints its receipt in one tap', async () => {
    server.setHandler('get_order_print_document', ({ path }) => ({
      title: path.documentKind,
      headerFields: [],
      footer: '',
    }));
    const { printing } = await startNewOrder();
    await pressControl('Create order');

    await pressControl('Print receipt');

    await waitFor(() => expect(printing.printHtml).toHaveBeenCalledTimes(1));
    expect(printing.printHtml.mock.calls[0][0].html).toContain('intake-receipt');
  });

  test('an order with a refused change is not printed', async () => {
    server.refuseOperation('update_order_line', { code: 'order_lines_locked' });
    await openOrder(addOrder({ lines: [buildOrderLine()] }), { role: 'owner' });
    await pressControl('Work', 'tab');
    await pressControl('Increase: Service hour');
    await pressControl('Overview', 'tab');

    await pressControl(/^Service report/);
    await pressControl('Share PDF');

    expect(await screen.findByText(/^An earlier change could not be sent/)).toBeOnTheScreen();
    expect(server.listCalls('get_order_print_document')).toEqual([]);
  });

  test("the service report is e-mailed to the customer's address", async () => {
    await openOrder(addOrder({ customer: addCustomer({ email: 'jan@example.com' }) }), {
      role: 'owner',
    });

    await pressControl(/^Service report/);
    await pressControl('Send by e-mail');
    await pressControl('Send');

    await waitFor(() =>
      expect(server.listCalls('email_service_report')).toMatchObject([
        { body: { recipient: 'jan@example.com' } },
      ]),
    );
  });

  test.each([
    ['label', (order) => order.number],
    ['receipt', (order) => `${STATUS_URL}#${order.id}`],
  ])("the %s's code opens a downloaded order offline", async (_name, getCode) => {
    const order = addOrder();
    await openOrder(order, { role: 'owner' });
    await pressControl('Back');
    server.setReachable(false);

    await navigate('Scanner');
    await fillField('Barcode or serial number', getCode(order));
    await pressControl('Find');

    expect(await screen.findByRole('heading', { name: order.number })).toBeOnTheScreen();
  });
});

describe('the status link', () => {
  test('is shared as text', async () => {
    server.setHandler('create_status_link', () => ({ url: STATUS_URL }));
    const adapters = await openOrder(addOrder(), { role: 'owner' });

    await pressControl(/^Status link/);
    await pressControl('Share link');

    await waitFor(() => expect(adapters.sharing.shareText).toHaveBeenCalledWith(STATUS_URL));
  });

  test('is not put in a message after it has expired', async () => {
    server.refuseOperation('create_status_link', { code: 'status_link_expired' });
    await openOrder(addOrder({ status: 'handed_over' }), { role: 'owner' });

    await pressControl(/^Status link/);
    await pressControl('Send in a message');

    expect(await screen.findByText(/^The status link expired/)).toBeOnTheScreen();
  });

  test('is revoked after a confirmation', async () => {
    await openOrder(addOrder(), { role: 'owner' });

    await pressControl(/^Status link/);
    await pressControl('Revoke link');
    await screen.findByText('Revoke the status link?');
    await pressControl('Revoke link');

    expect(await screen.findByText('The link is revoked')).toBeOnTheScreen();
    expect(server.listCalls('revoke_status_link')).toHaveLength(1);
  });
});
