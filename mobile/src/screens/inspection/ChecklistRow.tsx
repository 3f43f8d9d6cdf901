import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** The average in long German words of the label's typeface, in points. */
const CHARACTER_WIDTH = 8;

/** Each has to keep its identity between renders, so that a rating renders only its own row. */
interface ChecklistActions {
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

/** Reserves the width of the longest word, so that the toggles wrap before a word breaks. */
function useLabelBasis(label: string): number {
  const { fontScale } = useWindowDimensions();
  const characterCount = Math.max(...label.split(/[\s-]/).map((word) => word.length));
  return characterCount * CHARACTER_WIDTH * fontScale;
}

export const ChecklistRow = memo(function ChecklistRow(props: ChecklistRowProps): ReactElement {
  const { entry, position, isHighlighted, onRateOk, onOpenDefect } = props;
  const { label, rating } = entry;
  const flexBasis = useLabelBasis(label);
  return (
    <GroupItem position={position} tone={isHighlighted ? 'primary' : undefined}>
      <Column gap={spacing.sm} style={styles.row}>
        <Row wrap justify="flex-end">
          <View style={[styles.labelCell, { flexBasis }]}>
            <PointLabel {...props} />
          </View>
          <Row>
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
  labelCell: { flexGrow: 1, flexShrink: 1 },
  label: { justifyContent: 'center', minHeight: touchTarget.minimum },
});
