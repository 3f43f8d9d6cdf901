import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Column, Icon, Text } from '../../components';
import { MarkedPhoto } from '../../components/photos';
import type { Photo } from '../../domain/photos';
import { radius, spacing, useAppTheme } from '../../theme';

interface TaskPhotoProps {
  /** Undefined for a defect that has only a note. */
  photo: Photo | undefined;
  rendition?: 'thumbnail' | 'full';
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function TaskPhoto({ photo, rendition, style }: TaskPhotoProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { colors } = useAppTheme();
  if (photo)
    return <MarkedPhoto photo={photo} rendition={rendition} style={[styles.frame, style]} />;
  return (
    <Column
      gap={spacing.xs}
      align="center"
      justify="center"
      style={[styles.frame, { backgroundColor: colors.divider }, style]}
    >
      <Icon name="image-off-outline" color="textSecondary" />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('noPhoto')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.control } });
