/** The main screens with long names and amounts in millions. */
import { clickTab, defineScenes } from '../support';
import { getPastDate } from '../support/dates';
import { createBuyer, createIssuedInvoice } from '../support/invoices';
import { createPayment } from '../support/payments';
import { createPart, receiveStock } from '../support/stock';

const CUSTOMER = {
  name: 'Samodzielny Publiczny Zakład Opieki Zdrowotnej w Aleksandrowie Łódzkim',
  address: 'al. Marszałka Józefa Piłsudskiego 143/145 lok. 212',
  city: 'Aleksandrów Łódzki',
  email: 'sekretariat.administracja@przychodnia-aleksandrow.example.com',
  phone: '600100200',
};
const LINE = {
  name: 'Urządzenie wielofunkcyjne A3 z podajnikiem dwustronnym i finiszerem',
  unit: 'szt.',
  qty: '120',
  unitNet: '11890.50',
  vatRate: '23',
};

async function createRecords({ api }) {
  const { id: customerId } = await createBuyer(api, CUSTOMER);
  const device = await api.post('/devices', {
    customerId,
    kind: 'Urządzenie wielofunkcyjne',
    make: 'Konica Minolta',
    model: 'AccurioPress C14000 z finiszerem',
    serial: 'A7R0021004512-00871-PL',
  });
  const { id: orderId } = await api.post('/orders', {
    customerId,
    deviceId: device.id,
    technicianId: api.user.id,
    location: 'mobile',
    priority: 'urgent',
    dueDate: getPastDate(128),
    fault: 'Zacina papier w kasecie 2 po około 20 stronach, a na wydrukach kolorowych są smugi.',
  });
  await api.post(`/orders/${orderId}/lines`, { ...LINE, kind: 'part' });
  await api.post(`/orders/${orderId}/status`, { status: 'in_progress' });
  await api.post(`/orders/${orderId}/status`, { status: 'waiting_parts' });
  const date = getPastDate(104);
  const dates = { issueDate: date, saleDate: date, dueDate: date };
  const { id: invoiceId } = await createIssuedInvoice(api, { ...dates, customerId, lines: [LINE] });
  await createPayment(api, { invoiceId, amount: '250000.00' });
  const product = await createPart(api, { name: LINE.name, costNet: '9870.00' });
  const receipt = await receiveStock(api, { product, qty: '1250.5' });
  return { customerId, orderId, invoiceId, productId: product.id, stockDocumentId: receipt.id };
}

/** Opens `routeName`, if given, for the record that `idParam` names, and then the tab `tabKey`. */
function createScene({ name, routeName, idParam, tabKey }) {
  return {
    name,
    isEmpty: true,
    async steps(context) {
      const { page, navigate, t } = context;
      const ids = await createRecords(context);
      await page.getByText(CUSTOMER.name).first().waitFor();
      if (routeName) await navigate(routeName, idParam && { [idParam]: ids[idParam] });
      if (tabKey) await clickTab(page, t(tabKey));
    },
  };
}

defineScenes(
  'long',
  [
    { name: 'dashboard' },
    { name: 'orders', tabKey: 'orders:title' },
    { name: 'order', routeName: 'OrderDetail', idParam: 'orderId' },
    { name: 'work', routeName: 'OrderDetail', idParam: 'orderId', tabKey: 'orders:tabs.work' },
    { name: 'customer', routeName: 'CustomerDetail', idParam: 'customerId' },
    {
      name: 'customer-details',
      routeName: 'CustomerDetail',
      idParam: 'customerId',
      tabKey: 'customers:tabs.details',
    },
    { name: 'invoices', tabKey: 'invoices:title' },
    { name: 'invoice', routeName: 'InvoiceDetail', idParam: 'invoiceId' },
    { name: 'balances', routeName: 'Balances' },
    { name: 'report', routeName: 'Reports' },
    { name: 'product', routeName: 'ProductDetail', idParam: 'productId' },
    { name: 'stock-document', routeName: 'StockDocumentDetail', idParam: 'stockDocumentId' },
  ].map(createScene),
);
