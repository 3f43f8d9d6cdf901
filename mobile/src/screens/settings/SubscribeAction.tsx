import { useQuery } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { PurchaseResult } from '../../adapters/types';
import { fetchSubscription } from '../../api/company';
import { Banner, Button, ErrorBanner, Skeleton, Text, useToast } from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useOnlineQuery } from '../../hooks/useOnlineQuery';
import { useAdapters } from '../../providers/AdaptersProvider';
import { touchTarget } from '../../theme';

function OperatorContact(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const { id, name } = useCompany();
  const { data, error, refetch } = useOnlineQuery(['subscription'], fetchSubscription);

  async function composeEmail(email: string): Promise<void> {
    const subject = encodeURIComponent(t('subscription.mailSubject', { id, name }));
    try {
      await Linking.openURL(`mailto:${email}?subject=${subject}`);
    } catch {
      await Clipboard.setStringAsync(email);
      showToast({ message: t('subscription.addressCopied') });
    }
  }

  if (data) {
    return (
      <>
        <Text variant="secondary" align="center" selectable>
          {t('subscription.contactMessage', { email: data.operatorEmail })}
        </Text>
        <Button
          icon="email-outline"
          label={t('subscription.contact')}
          onPress={() => composeEmail(data.operatorEmail)}
        />
      </>
    );
  }
  if (!error) return <Skeleton height={touchTarget.main} />;
  return (
    <>
      <ErrorBanner error={error} />
      <Button variant="outlined" label={t('common:retry')} onPress={() => refetch()} />
    </>
  );
}

/** Offers the store's purchase, or else the operator's address. Only the server activates. */
export function SubscribeAction(): ReactElement {
  const { t } = useTranslation('settings');
  const { billing } = useAdapters();
  const status = useQuery({ queryKey: ['billingStatus'], queryFn: () => billing.getStatus() });
  const [result, setResult] = useState<PurchaseResult | null>(null);
  const purchase = useOnlineMutation(() => billing.purchase(), { onSuccess: setResult });

  if (status.isPending) return <Skeleton height={touchTarget.main} />;
  if (status.data === 'subscribed' || result === 'purchased') {
    return <Banner tone="success" message={t('subscription.purchased')} />;
  }
  if (status.data !== 'notSubscribed' || result === 'unavailable') return <OperatorContact />;
  return <Button label={t('trial.subscribe')} onPress={purchase.run} />;
}
