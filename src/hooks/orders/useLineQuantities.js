import { useMutation } from '@tanstack/react-query';
import Big from 'big.js';

import { useCompany } from '../../stores/sessionStore';
import { applyPendingMutations } from '../../sync/applyPendingMutations';
import { orderEntity } from '../../sync/entities/orderEntity';
import { findCachedRecord, getRecordCache } from '../../sync/recordCache';
import { buildProductLine } from '../../utils/products';
import { useWorkspace } from '../sync/useWorkspace';
import { useOrderWrites } from './useOrderWrites';

function readCurrentLines({ queryClient, writeQueue }, orderId) {
  const cachedOrder = findCachedRecord(getRecordCache(queryClient), orderEntity, orderId);
  const { mutations } = writeQueue.getState();
  const orders = applyPendingMutations(orderEntity, cachedOrder ? [cachedOrder] : [], mutations);
  return orders.find(({ id }) => id === orderId).lines;
}

/**
 * Relative quantity changes on the lines of `order`. They run one at a time and read the queue,
 * so a change that arrives before the previous one is stored or rendered still adds to it.
 */
export function useLineQuantities(order) {
  const workspace = useWorkspace();
  const company = useCompany();
  const { createLine, updateLine, deleteLine } = useOrderWrites(order);
  const { mutateAsync: runExclusively } = useMutation({
    scope: { id: `orderLines:${order.id}` },
    mutationFn: (writeLines) => writeLines(readCurrentLines(workspace, order.id)),
  });

  function addQuantity(line, delta) {
    const qty = Big(line.qty).plus(delta);
    return qty.gt(0) ? updateLine(line, { qty: qty.toFixed() }) : deleteLine(line);
  }

  return {
    stepLine: ({ id }, delta) =>
      runExclusively(async (lines) => {
        const line = lines.find((candidate) => candidate.id === id);
        if (line) await addQuantity(line, delta);
      }),
    addProduct: (product) =>
      runExclusively((lines) => {
        const line = lines.find(({ productId }) => productId === product.id);
        return line
          ? addQuantity(line, 1)
          : createLine(buildProductLine(product, order.priceMode, company));
      }),
  };
}
