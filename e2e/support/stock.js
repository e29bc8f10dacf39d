/** Creates catalogue and stock records through the API. */
import { randomUUID } from 'node:crypto';

export function createPart(api, fields) {
  const id = randomUUID();
  return api.post('/products', {
    id,
    sku: id.slice(0, 8).toUpperCase(),
    name: 'Drum unit DR-313',
    unit: 'szt.',
    priceNet: '420.00',
    costNet: '310.00',
    vatRate: '23',
    ...fields,
  });
}

/** Creates a draft, by default in the main warehouse. */
export async function createStockDraft(api, fields) {
  const { items } = await api.get('/warehouses');
  const warehouseId = items.find(({ isMain }) => isMain).id;
  return api.post('/stock-docs', { id: randomUUID(), warehouseId, ...fields });
}

export async function receiveStock(api, { product, qty, ...fields }) {
  const lines = [{ productId: product.id, qty }];
  const { id } = await createStockDraft(api, { type: 'PZ', lines, ...fields });
  return api.post(`/stock-docs/${id}/post`);
}
