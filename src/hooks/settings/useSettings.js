import { useQuery } from '@tanstack/react-query';

import { listNumberSeries, updateCompany, updateNumberSeries } from '../../services/api/settings';
import { updateSessionRecord } from '../auth/useAuth';
import { useServerMutation } from '../common/useServerMutation';

export function useUpdateCompany() {
  return useServerMutation({
    entities: ['company'],
    mutationFn: updateCompany,
    onSuccess: (company) => updateSessionRecord('company', company),
  });
}

export function useNumberSeries() {
  return useQuery({ queryKey: ['numberSeries', 'all'], queryFn: listNumberSeries });
}

export function useUpdateNumberSeries(documentType) {
  return useServerMutation({
    entities: ['numberSeries'],
    mutationFn: (changes) => updateNumberSeries(documentType, changes),
  });
}
