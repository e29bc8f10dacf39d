import { useMutation } from '@tanstack/react-query';

import { getAdapters } from '../../services/adapters';
import { importFile } from '../../services/api/imports';
import { useServerMutation } from '../common/useServerMutation';

/** Returns `{ name, part }`, or null if the user cancels. */
export function pickImportFile() {
  // Phones label CSV files with many different types. The server refuses what it cannot read.
  return getAdapters().files.pickDocument(['*/*']);
}

export function useImportPreview() {
  return useMutation({
    mutationFn: ({ entityType, file }) =>
      importFile({ entityType, filePart: file.part, dryRun: true }),
  });
}

export function useImportFile() {
  return useServerMutation({
    mutationFn: ({ entityType, file }) =>
      importFile({ entityType, filePart: file.part, dryRun: false }),
    entities: ['customer', 'device', 'product', 'stockLevel', 'stockDocument'],
  });
}
