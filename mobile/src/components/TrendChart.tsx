import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useFormat } from '../i18n/useFormat';
import { fontFamily, spacing, useAppTheme } from '../theme';
import { Row } from './layout';
import { Text } from './Text';
import { buildLinePath, createTrendScale } from './trendScale';

const PLOT_HEIGHT = 88;
const VALUE_LABEL_OFFSET = 24;
const TARGET_DASH = [4, 4];

interface TrendPoint {
  label: string;
  value: number | null;
}

interface TrendChartProps {
  points: TrendPoint[];
  /** The target rate, drawn as a dashed line. */
  target?: number | null;
  accessibilityLabel?: string;
}

function TargetLegend({ target }: { target: number }): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useAppTheme();
  const format = useFormat();
  return (
    <Row justify="center" style={styles.legend}>
      <Svg width={20} height={2}>
        <Line x2={20} y1={1} y2={1} stroke={colors.success} strokeDasharray={TARGET_DASH} />
      </Svg>
      <Text variant="caption" color="success">
        {t('targetRate', { rate: format.rate(target) })}
      </Text>
    </Row>
  );
}

/** A line chart of rates in percent, one point per month. */
export function TrendChart({
  points,
  target = null,
  accessibilityLabel,
}: TrendChartProps): ReactElement {
  const { colors } = useAppTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const values = [...points.map((point) => point.value), target].filter((value) => value !== null);
  const getY = createTrendScale(values, VALUE_LABEL_OFFSET, PLOT_HEIGHT - spacing.lg);
  const coordinates = points.map(({ value }, index) => ({
    x: ((index + 0.5) * width) / points.length,
    y: value === null ? null : getY(value),
  }));
  const summary = points.map(({ label, value }) => `${label} ${format.rate(value)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel ? `${accessibilityLabel}: ${summary}` : summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={PLOT_HEIGHT} style={styles.plot}>
        <Line x2={width} y1={PLOT_HEIGHT - 1} y2={PLOT_HEIGHT - 1} stroke={colors.divider} />
        {target !== null && (
          <Line
            x2={width}
            y1={getY(target)}
            y2={getY(target)}
            stroke={colors.success}
            strokeDasharray={TARGET_DASH}
          />
        )}
        <Path
          d={buildLinePath(coordinates)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
        />
        {coordinates.map(
          ({ x, y }, index) =>
            y !== null && <Circle key={index} cx={x} cy={y} r={4} fill={colors.primary} />,
        )}
      </Svg>
      <Row gap={0}>
        {points.map((point, index) => (
          <PointLabels key={index} point={point} y={coordinates[index]?.y ?? PLOT_HEIGHT} />
        ))}
      </Row>
      {target !== null && <TargetLegend target={target} />}
    </View>
  );
}

function PointLabels({ point, y }: { point: TrendPoint; y: number }): ReactElement {
  const { colors } = useAppTheme();
  const format = useFormat();
  return (
    <View style={styles.column}>
      <Text
        variant="caption"
        allowFontScaling={false}
        style={[styles.value, { backgroundColor: colors.surface, top: y - VALUE_LABEL_OFFSET }]}
      >
        {point.value === null ? format.rate(null) : format.number(point.value, 1)}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {point.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  column: { alignItems: 'center', flex: 1, paddingTop: PLOT_HEIGHT + spacing.xs },
  value: { fontFamily: fontFamily.semiBold, paddingHorizontal: 3, position: 'absolute' },
  legend: { paddingTop: spacing.sm },
});
