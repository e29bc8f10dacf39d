import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import { fillField, navigate, pressControl, renderApp, server } from '../support/app';
import { addCustomer, addOrder } from '../support/records';
import { addProduct, addWarehouse, BARCODE, waitForCatalog } from '../support/stock';

const mockPermission = { granted: true };

jest.mock('expo-camera', () => {
  const getPermission = async () => ({ ...mockPermission });
  return {
    CameraView: require('react-native').View,
    useCameraPermissions: require('expo').createPermissionHook({
      getMethod: getPermission,
      requestMethod: getPermission,
    }),
  };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const appStateListeners = new Set();

beforeEach(() => {
  mockPermission.granted = true;
  notificationAsync.mockClear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function changeAppState(state) {
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** Reports `code` once for each of `offsetsMs` from now, with no render in between. */
async function scanCode(code, offsetsMs = [0]) {
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  const startTime = Date.now();
  await act(async () => {
    const clock = jest.spyOn(Date, 'now');
    for (const offsetMs of offsetsMs) {
      clock.mockReturnValue(startTime + offsetMs);
      onBarcodeScanned({ data: code });
    }
    clock.mockRestore();
  });
}

async function openIssueScanner() {
  addWarehouse();
  await waitForCatalog(await renderApp({ route: 'StockDocumentEditor', params: { type: 'WZ' } }));
  await pressControl('Scan parts');
}

async function saveScannedLines() {
  await pressControl(/^Done · /);
  await pressControl('Save draft');
  await screen.findByText('Draft saved');
  return server.listCalls('create_stock_document')[0].body.lines;
}

async function openOrderScanner(order) {
  await navigate('OrderDetail', { orderId: order.id });
  await pressControl('Work', 'tab');
  await pressControl('Scan parts');
}

function addDevice(customer = addCustomer()) {
  return server.addRecord('/devices', {
    name: 'HP M404',
    serial: 'A7R0021',
    customerId: customer.id,
  });
}

describe('in a document', () => {
  test('a scan adds a line with quantity 1 and vibrates', async () => {
    const product = addProduct();
    await openIssueScanner();

    await scanCode(BARCODE);

    expect(await saveScannedLines()).toEqual([{ productId: product.id, qty: '1' }]);
    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test.each([
    { gapMs: 1499, expectedQty: '1' },
    { gapMs: 1500, expectedQty: '2' },
  ])(
    'a code held for 5 s and seen again after $gapMs ms makes $expectedQty',
    async ({ gapMs, expectedQty }) => {
      addProduct();
      await openIssueScanner();
      const heldOffsetsMs = Array.from({ length: 51 }, (_value, index) => index * 100);

      await scanCode(BARCODE, [...heldOffsetsMs, 5000 + gapMs]);

      expect(await saveScannedLines()).toMatchObject([{ qty: expectedQty }]);
    },
  );

  test('a shared barcode adds the product that the user chooses', async () => {
    addProduct();
    const replacement = addProduct({ sku: 'ROL-2', name: 'Replacement roller' });
    await openIssueScanner();

    await scanCode(BARCODE);
    await pressControl(/Replacement roller/);

    expect(await saveScannedLines()).toEqual([{ productId: replacement.id, qty: '1' }]);
  });

  test('an unknown code becomes a new product and a line', async () => {
    addProduct({ barcode: null });
    await openIssueScanner();

    await scanCode(BARCODE);
    await pressControl('New product');
    await fillField('Name', 'Fuser');
    await fillField('SKU', 'FUS-1');
    await fillField('Net price', '99,50');
    await pressControl('Save product');
    const lines = await saveScannedLines();

    const product = server.listRecords('/products').at(-1);
    expect(product).toMatchObject({ barcode: BARCODE, priceNet: '99.5' });
    expect(lines).toEqual([{ productId: product.id, qty: '1' }]);
  });
});

describe('on an order', () => {
  test('offline scans that arrive together all count', async () => {
    const product = addProduct();
    const order = addOrder();
    await waitForCatalog(await renderApp({ role: 'technician' }));
    server.setReachable(false);
    await openOrderScanner(order);

    await scanCode(BARCODE, [0, 2000, 4000]);
    await pressControl('Done · 1 part added');
    server.setReachable(true);
    await changeAppState('active');

    await waitFor(() => expect(order.lines).toMatchObject([{ productId: product.id, qty: '3' }]));
  });

  test('a technician is offered a custom item for an unknown code, not a new product', async () => {
    const order = addOrder();
    await renderApp({ role: 'technician' });
    await openOrderScanner(order);

    await scanCode(BARCODE);
    await screen.findByText('Not in the catalogue');
    expect(screen.queryByRole('button', { name: 'New product' })).toBeNull();
    await pressControl('Custom item');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(BARCODE);
  });

  test("a serial selects the customer's device in the editor", async () => {
    const customer = addCustomer();
    const devices = [addDevice(customer), addDevice()];
    server.setHandler('find_barcode_matches', () => ({ devices }));
    await renderApp({ route: 'OrderEditor', params: { customer } });

    await screen.findByRole('radio', { name: 'HP M404', checked: false });
    await pressControl('Scan');
    await scanCode('A7R0021');

    expect(await screen.findByRole('radio', { name: 'HP M404', checked: true })).toBeOnTheScreen();
  });
});

describe('finding a record', () => {
  test.each(['a7r0021', 'zs/1/2027'])('%s opens the order offline', async (code) => {
    addOrder({ deviceId: addDevice().id });
    addProduct();
    await waitForCatalog(await renderApp({ role: 'technician', route: 'Scanner' }));
    server.setReachable(false);

    await scanCode(code);

    expect(await screen.findByRole('heading', { name: 'ZS/1/2027' })).toBeOnTheScreen();
  });

  test('a device without an open order opens its card', async () => {
    const device = addDevice();
    addOrder({ deviceId: device.id, status: 'handed_over' });
    server.setHandler('find_barcode_matches', () => ({ devices: [device] }));
    await renderApp({ route: 'Scanner' });

    await scanCode(device.serial);

    expect(await screen.findByRole('heading', { name: 'HP M404' })).toBeOnTheScreen();
  });

  test('an unknown code fills the serial of a new device', async () => {
    await renderApp({ route: 'Scanner' });

    await scanCode('XK-42');
    await pressControl('New device');

    expect(await screen.findByLabelText('Serial number')).toHaveDisplayValue('XK-42');
  });
});

describe('camera access', () => {
  test('a denied permission leaves manual entry and a settings link', async () => {
    mockPermission.granted = false;
    const products = [addProduct()];
    server.setHandler('find_barcode_matches', () => ({ products }));
    const adapters = await renderApp({ route: 'Scanner' });

    await pressControl('Open settings');
    expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
    await fillField('Barcode or serial number', BARCODE);
    await pressControl('Find');

    expect(await screen.findByRole('heading', { name: 'Pickup roller' })).toBeOnTheScreen();
  });

  test('the camera starts when the user returns with the permission granted', async () => {
    mockPermission.granted = false;
    await renderApp({ route: 'Scanner' });
    await screen.findByText('Camera is turned off');

    mockPermission.granted = true;
    await changeAppState('active');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test.each([
    ['in the background', () => changeAppState('background')],
    ['under another screen', () => navigate('Products')],
  ])('the camera stops %s', async (_description, hideScanner) => {
    await renderApp({ route: 'Scanner' });
    await screen.findByTestId('camera');

    await hideScanner();

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('a camera that fails to start leaves manual entry', async () => {
    await renderApp({ route: 'Scanner' });

    fireEvent(await screen.findByTestId('camera'), 'mountError');

    expect(await screen.findByText('The camera did not start')).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode or serial number')).toBeOnTheScreen();
  });

  test('the torch button turns the torch on', async () => {
    await renderApp({ route: 'Scanner' });

    await pressControl('Turn the torch on');

    expect(await screen.findByTestId('camera')).toHaveProp('enableTorch', true);
  });
});
