import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCompletionRate, MEMBER_METRICS } from '../../../domain/reports/metrics';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber, formatPercent } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { FieldBox } from '../ui/FieldBox';
import { Text } from '../ui/Text';

export function TotalsRow({ totals, onOpenFigure }) {
  const { t } = useTranslation('reports');
  const flexBasis = useLayout().isNarrow ? '45%' : '20%';
  const rate = getCompletionRate(totals);
  const tiles = [
    ...MEMBER_METRICS.map((metric) => ({
      metric,
      shortLabel: t(`shortMetrics.${metric}`),
      label: t(`metrics.${metric}`),
      value: formatNumber(totals[metric]),
    })),
    {
      metric: 'openDue',
      shortLabel: t('rate.short'),
      label: t('rate.name'),
      value: rate === null ? '—' : formatPercent(rate),
    },
  ];
  const hasLongValue = tiles.some(({ value }) => value.length > 3);

  return (
    <View style={styles.row}>
      {tiles.map(({ metric, shortLabel, label, value }) => (
        <FieldBox
          key={metric}
          label={shortLabel}
          accessibilityLabel={t('labelWithValue', { label, value })}
          onPress={() => onOpenFigure({ metric })}
          style={[styles.tile, { flexBasis }]}>
          <Text
            role="none"
            variant={hasLongValue ? 'section' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {value}
          </Text>
        </FieldBox>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, paddingLeft: 10, paddingRight: 0 },
});
