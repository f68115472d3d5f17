import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasMinWidth } from '../../hooks/useHasMinWidth';
import { formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { TOUCH_TARGET } from '../../theme/tokens';
import { BarChart } from '../Charts/BarChart';
import { ActionMenu } from '../ui/ActionMenu';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatPeriod, formatPeriodTick } from './formatPeriod';

const CHART_HEIGHT = 96;

/** Where a bar is narrower than a touch target, the whole chart opens a menu of its periods. */
export function TrendChart({ points, metric, onOpenPeriod }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const [hasWideBars, onLayout] = useHasMinWidth(points.length * TOUCH_TARGET);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (points.every((point) => point[metric] === 0)) {
    return <EmptyState isCompact icon="trending-up" message={t(`trend.empty.${metric}`)} />;
  }

  const bars = points.map(({ period, [metric]: value }, index) => ({
    key: period.firstDay,
    period,
    value,
    color: colors.primary,
    accessibilityLabel: t('labelWithValue', { label: formatPeriod(period), value }),
    ...formatPeriodTick(period, points[index - 1]?.period, hasWideBars),
  }));
  const actions = [...bars].reverse().map(({ period, value, accessibilityLabel }) => ({
    label: formatPeriod(period),
    'aria-label': accessibilityLabel,
    trailing: <Text weight="bold">{formatNumber(value)}</Text>,
    onPress: () => onOpenPeriod(period),
  }));

  return (
    <View onLayout={onLayout}>
      {hasWideBars ? (
        <BarChart
          bars={bars}
          height={CHART_HEIGHT}
          onPressBar={({ period }) => onOpenPeriod(period)}
        />
      ) : (
        <Touchable label={t('trend.listPeriods')} onPress={() => setIsMenuVisible(true)}>
          <View aria-hidden>
            <BarChart bars={bars} height={CHART_HEIGHT} />
          </View>
        </Touchable>
      )}
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t(`metrics.${metric}`)}
        actions={actions}
      />
    </View>
  );
}
