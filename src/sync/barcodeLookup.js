// Finds the records that a scanned code identifies: on the server, or offline among the downloads.
import unionBy from 'lodash/unionBy';

import { OPEN_STATUSES } from '../constants/orders';
import { PRODUCT_KINDS } from '../constants/stock';
import { findBarcodeMatches } from '../services/api/barcodes';
import { NetworkError } from '../services/api/errors';
import { listOrders } from '../services/api/orders';
import { useConnectionStore } from '../stores/connectionStore';
import { applyPendingMutations } from './applyPendingMutations';
import { findProductsByCode } from './catalogIndex';
import { getCatalogQueryOptions } from './catalogStorage';
import { deviceEntity } from './entities/deviceEntity';
import { orderEntity } from './entities/orderEntity';
import { getRecordCache, listLocalRecords } from './recordCache';

/** Resolves to the response of `sendRequest`, or to null if the server is unreachable. */
async function requestIfOnline(sendRequest) {
  if (useConnectionStore.getState().isOffline) return null;
  try {
    return await sendRequest();
  } catch (error) {
    if (error instanceof NetworkError) return null;
    throw error;
  }
}

function listWorkspaceRecords({ queryClient, writeQueue }, entity) {
  return listLocalRecords(getRecordCache(queryClient), entity, writeQueue.getState().mutations);
}

async function findLocalRecords(workspace, code) {
  const catalog = await workspace.queryClient.fetchQuery(getCatalogQueryOptions(workspace));
  const matchesCode = (text) => text?.toLowerCase() === code.toLowerCase();
  return {
    products: findProductsByCode(catalog, code),
    devices: listWorkspaceRecords(workspace, deviceEntity).filter(
      (device) => !device.isArchived && matchesCode(device.serial),
    ),
    // A device label carries the order's number. An intake receipt's link ends in the order's id.
    orders: listWorkspaceRecords(workspace, orderEntity).filter(
      (order) => matchesCode(order.number) || code.endsWith(`#${order.id}`),
    ),
  };
}

function listMatches({ products, devices, orders }, kinds) {
  return [
    ...orders.map((record) => ({ kind: 'order', record })),
    ...devices.map((record) => ({ kind: 'device', record })),
    ...products.map((record) => ({ kind: record.kind, record })),
  ].filter(({ kind }) => kinds.includes(kind));
}

/** Returns the `{ kind, record }` matches among `kinds`: "part", "labour", "device" and "order". */
export async function findMatches(workspace, { code, kinds }) {
  const localMatches = listMatches(await findLocalRecords(workspace, code), kinds);
  // The whole catalogue is on the phone, but only some of the devices and orders are.
  const isComplete = localMatches.length > 0 && kinds.every((kind) => PRODUCT_KINDS.includes(kind));
  const serverRecords = isComplete ? null : await requestIfOnline(() => findBarcodeMatches(code));
  if (!serverRecords) return localMatches;
  const unsyncedMatches = localMatches.filter(({ record }) => record.syncState);
  return unionBy(unsyncedMatches, listMatches(serverRecords, kinds), 'record.id');
}

export async function findOpenOrders(workspace, deviceId) {
  const filters = { deviceId, status: OPEN_STATUSES };
  const page = await requestIfOnline(() => listOrders(filters));
  const orders = page
    ? applyPendingMutations(orderEntity, page.items, workspace.writeQueue.getState().mutations)
    : listWorkspaceRecords(workspace, orderEntity);
  return orders.filter((order) => orderEntity.matchesFilters(order, filters));
}
