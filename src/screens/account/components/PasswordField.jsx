import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { TextField } from '../../../components/TextField';

export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const nextAction = isRevealed ? 'hide' : 'show';
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      returnKeyType="go"
      {...fieldProps}
    >
      <IconButton
        icon={nextAction}
        label={t(`account.password.${nextAction}`)}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    </TextField>
  );
}
