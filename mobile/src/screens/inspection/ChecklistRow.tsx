import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  GroupItem,
  Icon,
  Row,
  Text,
  Touchable,
  type GroupPosition,
  type IconName,
} from '../../components';
import type { ChecklistEntry } from '../../storage/queries/inspection';
import { spacing, touchTarget } from '../../theme';
import { DefectPreview } from './DefectPreview';
import { RatingToggle } from './RatingToggle';

/** Each has to keep its identity between renders, so that a rating renders only its own row. */
export interface ChecklistActions {
  onRateOk: (entry: ChecklistEntry) => void;
  onOpenDefect: (entry: ChecklistEntry) => void;
  onOpenPreviousDefect: (entry: ChecklistEntry) => void;
}

interface ChecklistRowProps extends ChecklistActions {
  entry: ChecklistEntry;
  position: GroupPosition;
  isHighlighted: boolean;
}

interface LabelWithHintProps {
  label: string;
  hint: string;
  icon: IconName;
  onPress: () => void;
}

function LabelWithHint({ label, hint, icon, onPress }: LabelWithHintProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${hint}`} onPress={onPress} style={styles.label}>
      <Text variant="bodyMedium">{label}</Text>
      <Row gap={spacing.xs}>
        <Icon name={icon} size={15} color="warning" />
        <Text variant="badge" color="warning">
          {hint}
        </Text>
      </Row>
    </Touchable>
  );
}

function PointLabel({
  entry,
  onOpenDefect,
  onOpenPreviousDefect,
}: ChecklistRowProps): ReactElement {
  const { t } = useTranslation('inspection');
  const { label, previousDefect } = entry;
  if (entry.hasDraft) {
    return (
      <LabelWithHint
        label={label}
        hint={t('defect.draft')}
        icon="pencil-outline"
        onPress={() => onOpenDefect(entry)}
      />
    );
  }
  if (previousDefect) {
    return (
      <LabelWithHint
        label={label}
        hint={t(`previous.${previousDefect.source}`)}
        icon={previousDefect.photoKeys.length > 0 ? 'image-outline' : 'note-text-outline'}
        onPress={() => onOpenPreviousDefect(entry)}
      />
    );
  }
  return (
    <View style={styles.label}>
      <Text variant="bodyMedium">{label}</Text>
    </View>
  );
}

export const ChecklistRow = memo(function ChecklistRow(props: ChecklistRowProps): ReactElement {
  const { entry, position, isHighlighted, onRateOk, onOpenDefect } = props;
  const { label, rating } = entry;
  return (
    <GroupItem position={position} tone={isHighlighted ? 'primary' : undefined}>
      <Column gap={spacing.sm} style={styles.row}>
        <Row>
          <PointLabel {...props} />
          <RatingToggle
            result="ok"
            pointLabel={label}
            isSelected={rating?.result === 'ok'}
            onPress={() => onRateOk(entry)}
          />
          <RatingToggle
            result="deficient"
            pointLabel={label}
            isSelected={rating?.result === 'deficient'}
            onPress={() => onOpenDefect(entry)}
          />
        </Row>
        {rating?.result === 'deficient' && (
          <DefectPreview defect={rating} pointLabel={label} onPress={() => onOpenDefect(entry)} />
        )}
      </Column>
    </GroupItem>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: 9 },
  label: { flex: 1, justifyContent: 'center', minHeight: touchTarget.main },
});
