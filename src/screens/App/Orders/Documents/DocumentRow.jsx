import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import {
  usePrintOrderDocument,
  useShareOrderDocument,
} from '../../../../hooks/orders/useOrderDocuments';
import ReportEmailSheet from './ReportEmailSheet';

const DOCUMENT_ICONS = {
  'intake-receipt': 'receipt-text-outline',
  'device-label': 'qrcode',
  'service-report': 'file-sign',
};

export default function DocumentRow({ order, kind }) {
  const { t } = useTranslation('intake');
  const menu = useDisclosure();
  const emailSheet = useDisclosure();
  const printing = usePrintOrderDocument(order);
  const sharing = useShareOrderDocument(order);
  const title = t(`documents.names.${kind}`);
  const actions = [
    {
      icon: 'printer-outline',
      label: t('documents.print'),
      needsConnection: true,
      onPress: () => printing.mutate(kind),
    },
    {
      icon: 'share-variant-outline',
      label: t('documents.sharePdf'),
      needsConnection: true,
      onPress: () => sharing.mutate(kind),
    },
    kind === 'service-report' && {
      icon: 'email-outline',
      label: t('invoices:email.title'),
      needsConnection: true,
      onPress: emailSheet.open,
    },
  ];

  return (
    <>
      <ListRow
        icon={DOCUMENT_ICONS[kind]}
        title={title}
        subtitle={t(`documents.descriptions.${kind}`)}
        onPress={menu.open}
      />
      {menu.isOpen && <ActionSheet title={title} actions={actions} onClose={menu.close} />}
      {emailSheet.isOpen && <ReportEmailSheet order={order} onClose={emailSheet.close} />}
    </>
  );
}
