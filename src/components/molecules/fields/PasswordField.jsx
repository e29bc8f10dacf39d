import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../atoms/IconButton';
import TextField from './TextField';

export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      type="verbatim"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={22}
          color="textSecondary"
          label={t(isVisible ? 'actions.hideCharacters' : 'actions.showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
