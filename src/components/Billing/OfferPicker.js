import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

function OfferCard({ offer, isSelected, onPress }) {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  const selectedStyle = { borderColor: colors.link, backgroundColor: colors.soft };
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && selectedStyle]}>
      <View style={styles.heading}>
        <Text weight="bold">{t(`offers.${offer.period}.name`)}</Text>
        <Icon name={isSelected ? 'check-circle' : 'circle'} color={isSelected ? 'link' : 'muted'} />
      </View>
      <Text role="none" variant="title">
        {offer.price}
      </Text>
      <Text variant="meta" color="muted">
        {t(`offers.${offer.period}.unit`)}
      </Text>
    </Card>
  );
}

/** Takes the result of useOffers. */
export function OfferPicker({ offers, selectedOffer, selectOffer, hasFailed, reload }) {
  const { t } = useTranslation('billing');
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        message={t('offers.loadFailed')}
        actionLabel={t('retry')}
        onAction={reload}
      />
    );
  }
  if (!offers) return <Skeleton count={1} height={102} />;

  return (
    <View role="radiogroup" aria-label={t('offers.label')} style={styles.group}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => selectOffer(offer.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, minWidth: '45%', borderWidth: 2, padding: 14 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
});
