import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, Header, QueryView, Screen, ScrollContent } from '../../components';
import { isFullyRated, serializeSignedContent } from '../../domain/inspection';
import { useLocalInspectionResult } from '../../hooks/inspection/useInspectionResult';
import { useSignatures, type Signatures } from '../../hooks/inspection/useSignatures';
import type { RootScreenProps } from '../../navigation/types';
import { useAdapters } from '../../providers/AdaptersProvider';
import type { LocalInspectionResult } from '../../storage/queries/inspection';
import { ResultSkeleton } from './ResultSkeleton';
import { ResultSummary } from './ResultSummary';
import { SignatureForm } from './SignatureForm';

type SignatureScreenProps = RootScreenProps<'Signature'>;

interface SigningProps extends Pick<SignatureScreenProps, 'navigation'> {
  /** The inspection as it was when the screen opened. This is what gets signed. */
  shown: LocalInspectionResult;
  current: LocalInspectionResult | null;
}

function isSignable(result: LocalInspectionResult | null): result is LocalInspectionResult {
  return result?.inspection.status === 'inProgress' && isFullyRated(result);
}

function Signing({ shown, current, navigation }: SigningProps): ReactElement {
  const { t } = useTranslation('inspection');
  const { haptics } = useAdapters();
  const signatures = useSignatures(shown);
  const [isCompleting, setIsCompleting] = useState(false);
  const isCurrent =
    isSignable(current) && serializeSignedContent(current) === serializeSignedContent(shown);
  const header = <Header title={t('signature.title')} subtitle={shown.inspection.areaName} />;

  const complete: Signatures['complete'] = async (values) => {
    setIsCompleting(true);
    await signatures.complete(values).finally(() => setIsCompleting(false));
    haptics.play('success');
    // Back from the confirmation returns to the screen that opened the inspection.
    navigation.dispatch((state) => {
      const params = { inspectionId: shown.inspection.id };
      const confirmation = {
        key: `completed-${params.inspectionId}`,
        name: 'InspectionCompleted',
        params,
      };
      const routes = [...state.routes.slice(0, -2), confirmation];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };

  const notice = (
    <Banner
      tone="warning"
      title={t('signature.changedTitle')}
      message={
        current?.inspection.status === 'completed'
          ? t('signature.alreadySigned', { name: current.inspection.inspectorName })
          : t('signature.changedMessage')
      }
      action={{ label: t('signature.review'), onPress: () => navigation.goBack() }}
    />
  );

  if (!signatures.initialValues) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <ResultSkeleton />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <SignatureForm
      header={header}
      notice={!isCurrent && !isCompleting && notice}
      initialValues={signatures.initialValues}
      onChange={signatures.saveDraft}
      onComplete={complete}
    >
      <ResultSummary result={shown} />
    </SignatureForm>
  );
}

export function SignatureScreen({ route, navigation }: SignatureScreenProps): ReactElement {
  const { t } = useTranslation('inspection');
  const query = useLocalInspectionResult(route.params.inspectionId);
  const current = query.data ?? null;
  const [shown, setShown] = useState<LocalInspectionResult | null>(null);
  if (!shown && isSignable(current)) setShown(current);

  // iOS would take a stroke from left to right for the swipe that leaves the screen.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (shown) return <Signing shown={shown} current={current} navigation={navigation} />;
  return (
    <Screen header={<Header title={t('signature.title')} />}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="clipboard-alert-outline"
              tone="warning"
              title={t('signature.changedTitle')}
              action={{ label: t('signature.review'), onPress: () => navigation.goBack() }}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
