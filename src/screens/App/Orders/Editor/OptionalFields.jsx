import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, ListRow, Section } from '../../../../components';
import InspectionField from './InspectionField';
import IntakeFields from './IntakeFields';
import { hasOptionalValues } from './orderFormValues';

/** The fields that a simple order leaves empty. They start collapsed unless one has a value. */
export default function OptionalFields() {
  const { t } = useTranslation('intake');
  const { values } = useFormikContext();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && hasOptionalValues(values)) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <Card isList>
        <ListRow
          aria-expanded={false}
          title={t('moreDetails.title')}
          subtitle={t('moreDetails.subtitle')}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }
  return (
    <Section title={t('moreDetails.title')}>
      <Column gap="md">
        <IntakeFields />
        <InspectionField />
      </Column>
    </Section>
  );
}
