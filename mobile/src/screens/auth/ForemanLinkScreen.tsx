import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '../../components';
import { parseForemanLink } from '../../domain/foremanAccess';
import { AuthHeading, AuthLayout } from './AuthLayout';
import type { AuthScreenProps } from './routes';

export function ForemanLinkScreen({ navigation }: AuthScreenProps<'ForemanLink'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function openLink(link: string): void {
    const linkToken = parseForemanLink(link);
    setText(link);
    setIsInvalid(linkToken === null);
    if (linkToken !== null) navigation.navigate('Pin', { linkToken });
  }

  return (
    <AuthLayout>
      <AuthHeading title={t('link.title')} message={t('link.message')} />
      <TextField
        label={t('link.label')}
        placeholder="https://"
        value={text}
        error={isInvalid ? t('link.invalid') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        onChangeText={(nextText) => {
          setText(nextText);
          setIsInvalid(false);
        }}
        onSubmitEditing={() => openLink(text)}
      />
      <Button label={t('common:continue')} onPress={() => openLink(text)} />
      <Button
        variant="outlined"
        icon="content-paste"
        label={t('link.paste')}
        onPress={async () => openLink(await Clipboard.getStringAsync())}
      />
    </AuthLayout>
  );
}
