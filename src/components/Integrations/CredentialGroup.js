import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CopyField } from '../ui/CopyField';
import { SettingsGroup } from '../ui/SettingsGroup';
import { ConfirmedRow } from './ConfirmedRow';
import { PendingState } from './PendingState';
import { TOPIC_ICONS } from './topics';

/** The switch, secret value and rotation of `topic`. `state` is a result of `useCredential`. */
export function CredentialGroup({
  topic,
  state,
  title,
  label,
  description,
  valueLineCount,
  children,
}) {
  const { t } = useTranslation('integrations', { keyPrefix: topic });
  const { credential } = state;
  const switchLabel = label ?? t('switchLabel');
  if (state.isLoading || state.error) {
    return <PendingState state={state} title={title} label={switchLabel} />;
  }

  return (
    <SettingsGroup title={title} footer={credential && t('secrecy')}>
      <ConfirmedRow
        icon={TOPIC_ICONS[topic]}
        label={switchLabel}
        description={description ?? t('switchDescription')}
        isOn={Boolean(credential)}
        disabled={state.isUpdating}
        question={t('disabling', { returnObjects: true })}
        onTurnOn={state.enable}
        onConfirm={state.disable}
      />
      {credential && (
        <CopyField
          label={t('valueLabel')}
          value={credential.value}
          numberOfLines={valueLineCount}
          style={styles.value}
        />
      )}
      {credential && children}
      {credential && (
        <ConfirmedRow
          icon="refresh-cw"
          label={t('rotate')}
          disabled={state.isUpdating}
          question={t('rotation', { returnObjects: true })}
          onConfirm={state.rotate}
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  value: { paddingLeft: 14, paddingRight: 2, borderWidth: 0, borderRadius: 0, boxShadow: 'none' },
});
