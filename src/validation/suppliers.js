import { customerSchema } from './customers';

export const EMPTY_SUPPLIER = { name: '', nip: '', address: '', postalCode: '', city: '' };

export const supplierSchema = customerSchema.pick(Object.keys(EMPTY_SUPPLIER));
