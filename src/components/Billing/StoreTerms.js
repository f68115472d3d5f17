import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/data/useServices';
import { openUrl } from '../../services/openUrl';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The renewal terms and the links that the app stores require on a paywall. */
export function StoreTerms({ onRestore, isRestoring }) {
  const { t } = useTranslation('billing');
  const { termsUrl, privacyUrl } = useServices().config;
  const links = [
    { label: t('terms'), url: termsUrl },
    { label: t('privacy'), url: privacyUrl },
  ].filter(({ url }) => url);

  return (
    <View>
      <View style={styles.links}>
        <Button variant="link" label={t('restore')} isLoading={isRestoring} onPress={onRestore} />
        {links.map(({ label, url }) => (
          <Button
            key={label}
            role="link"
            variant="link"
            label={label}
            onPress={() => openUrl(url)}
          />
        ))}
      </View>
      <Text variant="meta" color="muted" align="center">
        {t('renewalTerms')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
