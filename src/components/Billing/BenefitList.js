import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { getLimitValues, PRO_FEATURE_ICONS } from './proFeatures';

export function BenefitList({ firstFeature }) {
  const { t } = useTranslation('billing');
  const features = Object.keys(PRO_FEATURE_ICONS);
  const orderedFeatures = [
    ...features.filter((feature) => feature === firstFeature),
    ...features.filter((feature) => feature !== firstFeature),
  ];

  return (
    <SettingsGroup title={t('includes')}>
      {orderedFeatures.map((feature) => (
        <SettingsRow
          key={feature}
          icon={PRO_FEATURE_ICONS[feature]}
          label={t(`features.${feature}.name`)}
          description={t(`features.${feature}.description`, getLimitValues())}
        />
      ))}
    </SettingsGroup>
  );
}
