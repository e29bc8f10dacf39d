import { defineScenes } from '../support';
import { clickButton } from '../support/orders';

function openContractList({ navigate }) {
  return navigate('Contracts');
}

async function openContract({ api, navigate }, routeName, searchText) {
  const { items } = await api.get('/contracts', { q: searchText });
  await navigate(routeName, { contractId: items[0].id });
}

defineScenes('contracts', [
  { name: 'list', steps: openContractList },
  { name: 'list-empty', isEmpty: true, steps: openContractList },
  { name: 'detail', steps: (context) => openContract(context, 'ContractDetail', 'Ricoh') },
  {
    name: 'detail-technician',
    role: 'technician',
    steps: (context) => openContract(context, 'ContractDetail', 'kotłownią'),
  },
  { name: 'editor', steps: (context) => openContract(context, 'ContractEditor', 'kotłownią') },
  {
    name: 'editor-errors',
    async steps({ page, navigate, t }) {
      await navigate('ContractEditor');
      await clickButton(page, t('contracts:save'));
    },
  },
]);
