import { useTranslation } from 'react-i18next';

import Button from '../atoms/Button';

/** Ends a line's sheet. It calls the sheet's `onClose`, and then `onRemove`. */
export default function RemoveLineButton({ label, onRemove, onClose }) {
  const { t } = useTranslation();

  function removeLine() {
    onClose();
    onRemove();
  }

  return (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label={label ?? t('pricing.removeLine')}
      onPress={removeLine}
    />
  );
}
