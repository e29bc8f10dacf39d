import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Screen, SearchField } from '../../../components';
import { useSearch } from '../../../hooks/common/useSearch';
import ContractList from './ContractList';

const VIEW_FILTERS = {
  all: {},
  active: { isActive: true },
  inactive: { isActive: false },
  archived: { isArchived: true },
};

export default function ContractListScreen() {
  const { t } = useTranslation('contracts');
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
