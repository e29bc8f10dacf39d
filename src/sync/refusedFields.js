// A whole visit can wait for a new customer or order. These optional fields can be refused for
// reasons that the phone cannot check offline, so the create can be retried without them.
const FIELD_REMOVALS = {
  create_customer: { email: { email: null }, phone: { phone: null } },
  create_order: {
    technicianId: { technicianId: null },
    contractId: { contractId: null, coverage: 'paid' },
  },
};

/** Returns the `fieldName` and the `payloadChanges` that remove a refused optional field. */
export function findFieldRemoval({ type, error }) {
  return error?.details?.fields
    ?.map(({ path }) => ({ fieldName: path, payloadChanges: FIELD_REMOVALS[type]?.[path] }))
    .find(({ payloadChanges }) => payloadChanges);
}
