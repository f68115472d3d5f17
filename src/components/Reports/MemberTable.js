import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { compareTexts } from '../../../domain/compareByName';
import { MEMBER_METRICS } from '../../../domain/reports/metrics';
import { useMemberLookup } from '../../hooks/reports/useMemberLookup';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLUMN_TEXT_PROPS = { align: 'right', numberOfLines: 1, adjustsFontSizeToFit: true };

function compareRows(a, b) {
  return Number(!a.displayName) - Number(!b.displayName) || compareTexts(a.label, b.label);
}

// In the narrow layout a name takes a whole line, and its figures wrap below it.
function useColumnStyles() {
  const { isNarrow, isWide } = useLayout();
  const divider = { borderTopWidth: 1, borderTopColor: useTheme().colors.border };
  if (isNarrow) return { row: divider, name: styles.fullLine, figure: styles.thirdColumn };
  return { name: styles.name, figure: isWide ? styles.wideColumn : styles.regularColumn };
}

function MemberRow({ row, columnStyles, onOpenFigure }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { memberId, displayName, label, hasPage, counts } = row;
  const NameContainer = hasPage ? Touchable : View;

  return (
    <View style={[styles.row, columnStyles.row]}>
      <NameContainer
        onPress={() => navigation.navigate('Person', { userId: memberId })}
        style={[styles.member, columnStyles.name]}>
        <Avatar name={displayName ?? '–'} />
        <Text
          variant="row"
          color={displayName ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.name}>
          {label}
        </Text>
      </NameContainer>
      {MEMBER_METRICS.map((metric) => (
        <Touchable
          key={metric}
          label={[label, t(`metrics.${metric}`), counts[metric]].join(', ')}
          onPress={() => onOpenFigure({ metric, memberId, label })}
          style={[styles.column, columnStyles.figure, styles.figure]}>
          <Text
            weight="bold"
            color={metric === 'overdue' && counts.overdue > 0 ? 'danger' : 'text'}
            {...COLUMN_TEXT_PROPS}>
            {formatNumber(counts[metric])}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function MemberTable({ byMember, projects, onOpenFigure }) {
  const { t } = useTranslation('reports');
  const getMember = useMemberLookup(projects);
  const columnStyles = useColumnStyles();
  const rows = Object.entries(byMember)
    .map(([memberId, counts]) => ({ memberId, counts, ...getMember(memberId) }))
    .sort(compareRows);
  const hasUnlistedMembers = projects.some(({ memberIds }) =>
    memberIds.some((id) => !(id in byMember))
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" aria-level={2} variant="card" style={columnStyles.name}>
          {t('byMember')}
        </Text>
        {MEMBER_METRICS.map((metric) => (
          <Text
            key={metric}
            aria-hidden
            variant="meta"
            color="muted"
            maxFontSizeMultiplier={1.5}
            style={[styles.column, columnStyles.figure]}
            {...COLUMN_TEXT_PROPS}>
            {t(`shortMetrics.${metric}`)}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <MemberRow
          key={row.memberId}
          row={row}
          columnStyles={columnStyles}
          onOpenFigure={onOpenFigure}
        />
      ))}
      {hasUnlistedMembers && (
        <Text variant="meta" color="muted" style={styles.footnote}>
          {t('unlistedMembers')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingRight: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  member: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.chip,
  },
  name: { flex: 1, minWidth: 0 },
  fullLine: { width: '100%' },
  column: { paddingRight: spacing.xs },
  thirdColumn: { width: '33%' },
  regularColumn: { width: 58 },
  wideColumn: { width: 104 },
  footnote: { paddingVertical: spacing.xs },
  figure: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.chip },
});
