import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { TextField } from '../../components/form/TextField';

export function PasswordField(props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);

  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'signIn.staff.hide' : 'signIn.staff.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
