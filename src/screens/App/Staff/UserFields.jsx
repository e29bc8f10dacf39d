import { useTranslation } from 'react-i18next';

import { Column, FieldMessage, SegmentedField, SelectField, TextField } from '../../../components';
import { ALL_ROLES } from '../../../constants/roles';
import { useWarehouseList } from '../../../hooks/stock/useWarehouses';

function VanField({ user, vanId }) {
  const { t } = useTranslation('staff');
  const currentVans = user?.vanId ? [{ id: user.vanId, name: user.vanName }] : [];
  const vans = useWarehouseList().items?.filter(({ isVan }) => isVan) ?? currentVans;
  const { technicianId, technicianName } = vans.find(({ id }) => id === vanId) ?? {};

  function getHint() {
    if (vans.length === 0) return t('van.emptyHint');
    return technicianId && technicianId !== user?.id
      ? t('van.takenHint', { technicianName })
      : t('van.hint');
  }

  return (
    <SelectField
      name="vanId"
      label={t('fields.van')}
      options={[
        { value: null, label: t('van.none') },
        ...vans.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      hint={getHint()}
    />
  );
}

/** The fields of `userSchema`, with the role and the van. `user` is undefined for a new one. */
export default function UserFields({ user, values }) {
  const { t } = useTranslation('staff');
  return (
    <>
      <TextField name="name" type="name" label={t('fields.name')} />
      <TextField name="email" type="email" label={t('contact.email')} />
      <Column>
        <SegmentedField
          name="role"
          label={t('fields.role')}
          options={ALL_ROLES.toReversed().map((value) => ({ value, label: t(`roles.${value}`) }))}
        />
        <FieldMessage hint={t(`roleHints.${values.role}`)} />
      </Column>
      <TextField
        name="commissionPct"
        type="decimal"
        suffix="%"
        label={t('fields.commission')}
        hint={t(user ? 'commissionChangeHint' : 'commissionHint')}
      />
      <VanField user={user} vanId={values.vanId} />
    </>
  );
}
