import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../../../components';
import { ORDER_DOCUMENT_ICONS } from '../../../../constants/orders';
import DocumentRow from './DocumentRow';
import StatusLinkRow from './StatusLinkRow';

export default function DocumentsSection({ order }) {
  const { t } = useTranslation('intake');
  return (
    <Section title={t('documents.title')}>
      <Card isList>
        {Object.keys(ORDER_DOCUMENT_ICONS).map((kind) => (
          <DocumentRow key={kind} order={order} kind={kind} />
        ))}
        <StatusLinkRow order={order} />
      </Card>
    </Section>
  );
}
