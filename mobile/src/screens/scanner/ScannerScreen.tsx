import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen, ScrollContent } from '../../components';
import { parseDoorLabel } from '../../domain/doorLabel';
import { useCameraPermission } from '../../hooks/photos/useCameraPermission';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useMember } from '../../hooks/useMember';
import type { RootScreenProps } from '../../navigation/types';
import { useAdapters } from '../../providers/AdaptersProvider';
import { getActiveArea } from '../../storage/queries/inspection';
import { useOpenArea } from './useOpenArea';
import { Viewfinder } from './Viewfinder';

type ScanProblem = 'foreignCode' | 'unknownArea';

function useDoorLabelScan(): { problem: ScanProblem | null; handleScan: (text: string) => void } {
  const { haptics } = useAdapters();
  const { database } = useLocalStore();
  const { role } = useMember();
  const openArea = useOpenArea();
  const [problem, setProblem] = useState<ScanProblem | null>(null);
  // The camera reports the same code for every frame, also while the screen is closing.
  const isOpened = useRef(false);

  async function isKnownArea(areaId: string): Promise<boolean> {
    // A foreman's phone holds tasks but no areas.
    if (role === 'foreman') return true;
    return (await database.read((reader) => getActiveArea(reader, areaId))) !== null;
  }

  async function handleScan(text: string): Promise<void> {
    const areaId = parseDoorLabel(text);
    if (!areaId) return setProblem('foreignCode');
    if (!(await isKnownArea(areaId))) return setProblem('unknownArea');
    if (isOpened.current) return;
    isOpened.current = true;
    haptics.play('success');
    openArea(areaId);
  }

  return { problem, handleScan };
}

export function ScannerScreen({ navigation }: RootScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation('scanner');
  const { camera } = useAdapters();
  const { status, request } = useCameraPermission();
  const { problem, handleScan } = useDoorLabelScan();

  if (status === 'granted') {
    return (
      <Viewfinder
        problem={problem && t(`problem.${problem}`)}
        onScan={handleScan}
        onClose={() => navigation.goBack()}
      />
    );
  }
  const action =
    status === 'blocked'
      ? { label: t('permission.openSettings'), onPress: () => camera.openSettings() }
      : { label: t('permission.allow'), onPress: request };
  return (
    <Screen header={<Header title={t('title')} />}>
      {status && (
        <ScrollContent>
          <EmptyState
            icon="camera-off-outline"
            tone="warning"
            title={t('permission.title')}
            message={t('permission.message')}
            action={action}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
