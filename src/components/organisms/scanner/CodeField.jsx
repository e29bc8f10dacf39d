import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../hooks/common/useDisclosure';
import IconButton from '../../atoms/IconButton';
import TextField from '../../molecules/fields/TextField';
import { useFormField } from '../../molecules/fields/useFormField';
import Overlay from '../../molecules/Overlay';
import Scanner from './Scanner';

/** A text field for a barcode or a serial number, which the scanner can fill. */
export default function CodeField({ name, label }) {
  const { t } = useTranslation('scanner');
  const { setValue } = useFormField(name);
  const scanner = useDisclosure();

  function fillCode(code) {
    notificationAsync(NotificationFeedbackType.Success);
    scanner.close();
    setValue(code);
  }

  return (
    <>
      <TextField
        name={name}
        type="code"
        label={label}
        trailing={
          <IconButton icon="barcode-scan" size={22} label={t('scanCode')} onPress={scanner.open} />
        }
      />
      {scanner.isOpen && (
        <Overlay label={t('scanCode')} onClose={scanner.close}>
          <Scanner
            title={label}
            submitLabel={t('useCode')}
            onCode={fillCode}
            onClose={scanner.close}
          />
        </Overlay>
      )}
    </>
  );
}
