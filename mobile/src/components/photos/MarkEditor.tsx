import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Mark } from '../../api/types';
import { MAX_MARKS_PER_PHOTO } from '../../domain/limits';
import type { MarkKind } from '../../domain/marks';
import type { Photo } from '../../domain/photos';
import { radius, spacing, useAppTheme } from '../../theme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FittedPhoto } from './FittedPhoto';
import { FullScreenOverlay } from './FullScreenOverlay';
import { MarkCanvas } from './MarkCanvas';

const TOOLS: { kind: MarkKind; icon: IconName }[] = [
  { kind: 'arrow', icon: 'arrow-top-right' },
  { kind: 'circle', icon: 'circle-outline' },
  { kind: 'freehand', icon: 'gesture' },
];

interface ToolButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

function ToolButton({ label, icon, isSelected, onPress }: ToolButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isSelected ? 'primary' : 'text';
  const toolStyle = {
    backgroundColor: isSelected ? colors.primaryTint : colors.surface,
    borderColor: isSelected ? colors.primary : colors.surface,
  };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tool, toolStyle]}
    >
      <Icon name={icon} color={color} />
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface MarkEditorProps {
  photo: Photo;
  /** Called after every stroke and undo, so that closing the editor loses nothing. */
  onChange: (marks: Mark[]) => void;
  onClose: () => void;
}

export function MarkEditor({ photo, onChange, onClose }: MarkEditorProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const [kind, setKind] = useState<MarkKind>('arrow');
  const isFull = photo.marks.length >= MAX_MARKS_PER_PHOTO;

  const footer = (
    <>
      <Text variant="secondary" align="center">
        {isFull ? t('marks.limit') : t('marks.hint')}
      </Text>
      <Row role="radiogroup">
        {TOOLS.map((tool) => (
          <ToolButton
            key={tool.kind}
            label={t(`marks.kind.${tool.kind}`)}
            icon={tool.icon}
            isSelected={tool.kind === kind}
            onPress={() => setKind(tool.kind)}
          />
        ))}
      </Row>
      <Row>
        <Button
          variant="outlined"
          icon="undo"
          label={t('common:undo')}
          disabled={photo.marks.length === 0}
          onPress={() => onChange(photo.marks.slice(0, -1))}
        />
        <Button flex label={t('common:done')} onPress={onClose} />
      </Row>
    </>
  );

  return (
    <FullScreenOverlay title={t('marks.title')} footer={footer} onClose={onClose}>
      {(bounds) => (
        <FittedPhoto photo={photo} bounds={bounds}>
          {(size) =>
            !isFull && (
              <MarkCanvas
                kind={kind}
                size={size}
                onDraw={(mark) => onChange([...photo.marks, mark])}
              />
            )
          }
        </FittedPhoto>
      )}
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  tool: {
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    flex: 1,
    paddingVertical: spacing.sm,
  },
});
