import { useTranslation } from 'react-i18next';

import { useDeviceKinds } from '../../../hooks/devices/useDevices';
import Row from '../../atoms/Row';
import DateField from '../../molecules/fields/DateField';
import TextField from '../../molecules/fields/TextField';
import CodeField from '../scanner/CodeField';

/** The fields of `deviceSchema`. A stored device's counter changes only by a reading. */
export default function DeviceFields({ hasCounter = true }) {
  const { t } = useTranslation('devices');
  return (
    <>
      <TextField
        name="kind"
        label={t('fields.kind')}
        placeholder={t('kindPlaceholder')}
        suggestions={useDeviceKinds()}
      />
      <Row gap="md" align="flex-start">
        <TextField fill name="make" type="name" label={t('fields.make')} />
        <TextField fill name="model" type="name" label={t('fields.model')} />
      </Row>
      <CodeField name="serial" label={t('fields.serial')} />
      {hasCounter && <TextField name="counter" type="integer" label={t('fields.counter')} />}
      <DateField isOptional name="warrantyEnd" label={t('fields.warrantyEnd')} />
    </>
  );
}
