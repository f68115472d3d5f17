import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDay } from '../../../domain/days';
import { useProfile } from '../../hooks/data/useProfile';
import { useCopyText } from '../../hooks/useCopyText';
import { formatDay } from '../../locales/format';
import { OperationSheet } from '../Settings/OperationSheet';
import { IconButton } from '../ui/IconButton';
import { SettingsRow } from '../ui/SettingsRow';

export function ClientLinkRow({ projectId, link, onRevoked }) {
  const { t } = useTranslation('clients');
  const { timezone } = useProfile();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = link;
  const day = formatDay(toDay(link.createdAt, timezone), 'short');

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon="copy"
        color="link"
        label={t('copyLink', { name })}
        onPress={() => copyText(link.url)}
      />
      <IconButton
        icon="x-circle"
        color="muted"
        label={t('revoke.label', { name })}
        onPress={() => setIsConfirming(true)}
      />
    </View>
  );

  return (
    <>
      <SettingsRow
        icon="link"
        label={name}
        description={t(link.includesDiscussion ? 'withDiscussion' : 'tasksOnly', { day })}
        trailing={buttons}
      />
      <OperationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        operation="clientLinks.revoke"
        input={{ projectId, linkId: link.id }}
        textKey="clients:revoke"
        textValues={{ name }}
        onSuccess={onRevoked}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -6 },
});
