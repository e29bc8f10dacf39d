import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';

import Button from '../atoms/Button';
import Card from '../atoms/Card';
import Icon from '../atoms/Icon';
import Row from '../atoms/Row';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

/** Chooses among `options` of `{ value, label }`. With `isMultiple`, `value` is an array. */
export default function OptionSheet({ title, options, value, isMultiple, onChange, onClose }) {
  const { t } = useTranslation();
  const role = isMultiple ? 'checkbox' : 'radio';

  function selectOption(option) {
    if (!isMultiple) onClose();
    onChange(isMultiple ? xor(value, [option.value]) : option.value);
  }

  const footer = isMultiple && (
    <Row>
      <Button fill variant="outlined" label={t('actions.clear')} onPress={() => onChange([])} />
      <Button fill label={t('actions.showResults')} onPress={onClose} />
    </Row>
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <Card isList>
        {options.map((option) => {
          const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
          const icon = isSelected ? (
            <Icon name={ICONS[role].selected} color="primary" />
          ) : (
            <Icon name={ICONS[role].unselected} />
          );
          return (
            <ListRow
              key={String(option.value)}
              role={role}
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.subtitle}
              trailing={icon}
              onPress={() => selectOption(option)}
            />
          );
        })}
      </Card>
    </BottomSheet>
  );
}
