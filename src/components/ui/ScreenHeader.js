import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDocumentTitle } from '../../hooks/useDocumentTitle';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { PinnedContent } from './PinnedContent';
import { Text } from './Text';

function BackButton({ onPress }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon="arrow-left"
      label={t('back')}
      onPress={onPress ?? goBack}
      style={styles.back}
    />
  );
}

export function ScreenHeader({
  title,
  documentTitle = title,
  subtitle,
  eyebrow,
  hasBack,
  onBack,
  actions,
  isCompact,
  style,
}) {
  const { hasLargeText, isWide } = useLayout();
  useDocumentTitle(documentTitle);
  return (
    <View style={[styles.header, isWide && styles.wideHeader, style]}>
      {hasBack && <BackButton onPress={onBack} />}
      <PinnedContent>
        <View style={styles.titles}>
          {Boolean(eyebrow) && (
            <Text variant="meta" color="muted" numberOfLines={1}>
              {eyebrow}
            </Text>
          )}
          <Text
            role="heading"
            aria-level={1}
            variant={isCompact ? 'card' : 'title'}
            numberOfLines={hasLargeText ? 2 : 1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="meta" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
      </PinnedContent>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  wideHeader: { minHeight: 80, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  back: { marginLeft: -10 },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
