import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Chip, ChipRow, ListRow, Screen, SearchField } from '../../../components';
import { BILLING_ICON } from '../../../constants/contracts';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useSearch } from '../../../hooks/common/useSearch';
import { useHasRole } from '../../../stores/sessionStore';
import { spacing } from '../../../themes';
import ContractList from './ContractList';

const VIEW_FILTERS = {
  all: {},
  active: { isActive: true },
  inactive: { isActive: false },
  archived: { isArchived: true },
};

export default function ContractListScreen({ navigation }) {
  const { t } = useTranslation('contracts');
  const canBill = useHasRole(OFFICE_ROLES);
  const search = useSearch();
  const [viewName, setViewName] = useState('all');

  function clearFilters() {
    search.changeText('');
    setViewName('all');
  }

  return (
    <Screen
      title={t('title')}
      headerContent={<SearchField search={search} placeholder={t('searchPlaceholder')} />}
    >
      {canBill && (
        <Card isList style={styles.billingCard}>
          <ListRow
            icon={BILLING_ICON}
            title={t('billing.title')}
            subtitle={t('billing.subtitle')}
            onPress={() => navigation.navigate('Billing')}
          />
        </Card>
      )}
      <ChipRow>
        {Object.keys(VIEW_FILTERS).map((name) => (
          <Chip
            key={name}
            label={t(`views.${name}`)}
            isSelected={name === viewName}
            onPress={() => setViewName(name)}
          />
        ))}
      </ChipRow>
      <ContractList
        filters={{ ...VIEW_FILTERS[viewName], q: search.q }}
        onClearFilters={search.q || viewName !== 'all' ? clearFilters : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  billingCard: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
