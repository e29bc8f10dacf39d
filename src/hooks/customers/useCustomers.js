import { randomUUID } from 'expo-crypto';

import { getCustomer, listCustomers } from '../../services/api/customers';
import { customerEntity } from '../../sync/entities/customerEntity';
import { useOfflineList } from '../common/useOfflineList';
import { useOfflineRecord } from '../common/useOfflineRecord';
import { useEnqueueMutations } from '../sync/useWriteQueue';

export function useCustomerList(filters) {
  return useOfflineList({ entity: customerEntity, filters, fetchPage: listCustomers });
}

export function useCustomer(customerId) {
  return useOfflineRecord({
    entity: customerEntity,
    recordId: customerId,
    fetchRecord: getCustomer,
  });
}

export function useCustomerWrites() {
  const enqueueMutations = useEnqueueMutations();
  return {
    async createCustomer(values) {
      const customer = { id: randomUUID(), ...values };
      await enqueueMutations({
        type: 'create_customer',
        payload: customer,
        context: { customerName: customer.name },
      });
      return customer;
    },
    updateCustomer: (customer, changes) =>
      enqueueMutations({
        type: 'update_customer',
        payload: { ...changes, customerId: customer.id },
        context: { customerName: customer.name },
      }),
  };
}
