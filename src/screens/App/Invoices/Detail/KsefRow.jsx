import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { formatInstant } from '../../../../utils/dates';
import KsefSheet from './KsefSheet';

const STATE_ICONS = {
  recorded: { icon: 'bank-check', tone: 'green' },
  missing: { icon: 'bank-outline', tone: 'amber' },
  optional: { icon: 'bank-outline', tone: 'gray' },
};

function getKsefState({ ksefNumber, buyer }) {
  if (ksefNumber) return 'recorded';
  return buyer.nip ? 'missing' : 'optional';
}

export default function KsefRow({ invoice }) {
  const { t } = useTranslation('invoices');
  const sheet = useDisclosure();
  const state = getKsefState(invoice);
  const progressText = invoice.ksefSharedAt
    ? t('ksef.sharedAt', { time: formatInstant(invoice.ksefSharedAt) })
    : t(invoice.buyer.nip ? 'ksef.hints.missing' : 'ksef.hints.optional');
  return (
    <>
      <ListRow
        {...STATE_ICONS[state]}
        title={t(`ksef.states.${state}`)}
        subtitle={invoice.ksefNumber ?? progressText}
        onPress={sheet.open}
      />
      {sheet.isOpen && <KsefSheet invoice={invoice} onClose={sheet.close} />}
    </>
  );
}
