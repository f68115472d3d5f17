import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** `notice` ({ tone, message }) is the outcome of the last attempt that did not activate Pro. */
export function PurchaseFooter({ offer, notice, isPurchasing, onPurchase }) {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  if (!offer && !notice) return null;

  return (
    <View style={[styles.footer, { borderTopColor: colors.border }]}>
      {notice && <Notice {...notice} />}
      {offer && (
        <>
          <Button
            label={t(`offers.${offer.period}.buy`, { price: offer.price })}
            isLoading={isPurchasing}
            onPress={() => onPurchase(offer.id)}
          />
          <Text variant="meta" color="muted" align="center">
            {t('offers.summary')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
  },
});
