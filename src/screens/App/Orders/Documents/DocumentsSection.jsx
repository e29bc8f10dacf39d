import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../../../components';
import DocumentRow from './DocumentRow';
import StatusLinkRow from './StatusLinkRow';

export default function DocumentsSection({ order, showsReport }) {
  const { t } = useTranslation('intake');
  return (
    <Section title={t('documents.title')}>
      <Card isList>
        <DocumentRow order={order} kind="intake-receipt" />
        <DocumentRow order={order} kind="device-label" />
        {showsReport && <DocumentRow order={order} kind="service-report" />}
        <StatusLinkRow order={order} />
      </Card>
    </Section>
  );
}
