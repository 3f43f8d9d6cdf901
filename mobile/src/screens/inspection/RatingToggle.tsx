import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RatingResult } from '../../api/types';
import { Icon, Touchable } from '../../components';
import { radius, touchTarget, useAppTheme } from '../../theme';

export const RESULT_STYLES = {
  ok: { icon: 'check', tone: 'success' },
  deficient: { icon: 'close', tone: 'error' },
} as const;

interface RatingToggleProps {
  result: RatingResult;
  pointLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RatingToggle(props: RatingToggleProps): ReactElement {
  const { result, pointLabel, isSelected, onPress } = props;
  const { t } = useTranslation('inspection');
  const { colors } = useAppTheme();
  const { icon, tone } = RESULT_STYLES[result];
  const toggleStyle = isSelected
    ? { backgroundColor: colors[tone], borderColor: colors[tone] }
    : { borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-label={`${pointLabel}: ${t(`result.${result}`)}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.toggle, toggleStyle]}
    >
      <Icon name={icon} size={26} color={isSelected ? 'onAccent' : 'textSecondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    height: touchTarget.main,
    justifyContent: 'center',
    width: touchTarget.main,
  },
});
