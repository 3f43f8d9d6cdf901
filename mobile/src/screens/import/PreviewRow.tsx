import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Column,
  GroupItem,
  Icon,
  Row,
  SectionHeader,
  Text,
  type IconName,
} from '../../components';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits';
import { spacing, touchTarget, type ColorName } from '../../theme';
import type { PreviewItem } from './previewItems';

const LIMITS = { maxLabelLength: MAX_LABEL_LENGTH, maxNameLength: MAX_NAME_LENGTH };

const APPEARANCES = {
  added: { icon: 'check', iconColor: 'success', textColor: 'text' },
  skipped: { icon: 'minus-circle-outline', iconColor: 'textSecondary', textColor: 'textSecondary' },
  invalid: { icon: 'alert-circle-outline', iconColor: 'error', textColor: 'error' },
} satisfies Record<string, { icon: IconName; iconColor: ColorName; textColor: ColorName }>;

export function PreviewRow({ item }: { item: PreviewItem }): ReactElement {
  const { t } = useTranslation('import');
  switch (item.type) {
    case 'errorHeading':
      return <SectionHeader title={t('needsAttention')} />;
    case 'areaHeading': {
      const { name, isNew } = item.area;
      const badge = (
        <Badge
          label={isNew ? t('newArea') : t('existingArea')}
          tone={isNew ? 'primary' : 'neutral'}
        />
      );
      return <SectionHeader title={name} trailing={badge} />;
    }
    case 'error': {
      const { rowNumber, reason, sheetName } = item.error;
      const detail = item.showsSheet ? t('sheet', { name: sheetName }) : undefined;
      return (
        <GroupItem position={item.position} tone="error">
          <SheetRow
            rowNumber={rowNumber}
            text={t(`rowError.${reason}`, LIMITS)}
            detail={detail}
            appearance="invalid"
          />
        </GroupItem>
      );
    }
    case 'point': {
      const { rowNumber, label, status } = item.point;
      const detail = status === 'new' ? undefined : t(`pointStatus.${status}`);
      return (
        <GroupItem position={item.position}>
          <SheetRow
            rowNumber={rowNumber}
            text={label}
            detail={detail}
            appearance={detail ? 'skipped' : 'added'}
          />
        </GroupItem>
      );
    }
  }
}

interface SheetRowProps {
  rowNumber: number;
  text: string;
  detail?: string;
  appearance: keyof typeof APPEARANCES;
}

function SheetRow({ rowNumber, text, detail, appearance }: SheetRowProps): ReactElement {
  const { t } = useTranslation('import');
  const { icon, iconColor, textColor } = APPEARANCES[appearance];
  return (
    <Row accessible style={styles.row}>
      <Text variant="secondary" style={styles.rowNumber}>
        {t('row', { number: rowNumber })}
      </Text>
      <Column gap={0} flex>
        <Text variant="bodyMedium" color={textColor}>
          {text}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </Column>
      <Icon name={icon} size={20} color={iconColor} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchTarget.minimum, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  rowNumber: { flexShrink: 0, minWidth: 56 },
});
