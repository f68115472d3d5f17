import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INSIGHT_WEEK_COUNT } from '../../../domain/coaching/insights';
import { useInsights } from '../../hooks/coaching/useInsights';
import { useLayout } from '../../hooks/useLayout';
import { formatDay, formatPercent } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { BarChart } from '../Charts/BarChart';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const INSIGHT_QUADRANTS = { scheduled: 2, slid: 1 };

function InsightFigures({ insight: { name, share, sampleSize, advice, weeks } }) {
  const { t } = useTranslation('coaching');
  const { hasLargeText } = useLayout();
  const { ink } = useTheme().quadrants[INSIGHT_QUADRANTS[name]];
  const bars = weeks.map((week) => ({
    key: week.firstDay,
    label: formatDay(week.firstDay),
    value: week.share ?? 0,
    valueLabel: week.share === null ? '—' : formatPercent(week.share),
    color: ink,
  }));
  return (
    <>
      <View style={!hasLargeText && styles.headline}>
        <Text variant="display" color={ink}>
          {formatPercent(share)}
        </Text>
        <Text color="muted" style={!hasLargeText && styles.explanation}>
          {t(`insights.${name}.explanation`, { count: sampleSize, weekCount: INSIGHT_WEEK_COUNT })}
        </Text>
      </View>
      <BarChart bars={bars} height={72} wrapsLabels={hasLargeText} />
      <Notice
        tone={advice === 'healthy' ? 'success' : 'primary'}
        message={t(`insights.${name}.advice.${advice}`)}
      />
    </>
  );
}

export function Insights() {
  const { t } = useTranslation('coaching');
  return useInsights().map((insight) => (
    <Card key={insight.name} style={styles.card}>
      <Text variant="card" role="heading" aria-level={2}>
        {t(`insights.${insight.name}.title`)}
      </Text>
      {insight.advice ? (
        <InsightFigures insight={insight} />
      ) : (
        <EmptyState
          isCompact
          icon="bar-chart-2"
          title={t('insights.tooLittleData')}
          message={t(`insights.${insight.name}.missing`, { count: insight.missingCount })}
        />
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  explanation: { flex: 1 },
});
