import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  Column,
  ContactButtons,
  MessageButton,
} from '../../../../components';
import { OFFICE_ROLES } from '../../../../constants/roles';
import { useHasRole } from '../../../../stores/sessionStore';
import FinancialTiles from './FinancialTiles';

const TIMELINE_KINDS = ['order', 'sale', 'delivery', 'note', 'message', 'device', 'contract'];

export default function HistoryHeader({ customer, hasFilters, kind, onChangeKind, onAddNote }) {
  const { t } = useTranslation('customers');
  const readsFinancials = useHasRole(OFFICE_ROLES);
  const readableKinds = TIMELINE_KINDS.filter((value) => readsFinancials || value !== 'sale');

  return (
    <Column gap="sm">
      <Column gap="md">
        <ContactButtons phone={customer.phone}>
          <MessageButton customerId={customer.id} />
          <Button
            fill
            isCompact
            variant="tonal"
            icon="note-plus-outline"
            label={t('history.note')}
            onPress={onAddNote}
          />
        </ContactButtons>
        {readsFinancials && <FinancialTiles customer={customer} />}
      </Column>
      {hasFilters && (
        <ChipRow isInset>
          <Chip
            label={t('history.all')}
            isSelected={!kind}
            onPress={() => onChangeKind(undefined)}
          />
          {readableKinds.map((value) => (
            <Chip
              key={value}
              label={t(`history.kinds.${value}`)}
              isSelected={value === kind}
              onPress={() => onChangeKind(value)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
