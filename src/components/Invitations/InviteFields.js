import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INVITATION_ROLES } from '../../../domain/teams/invitations';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

function TeammateRow({ teammate, isSelected, onToggle }) {
  return (
    <MenuRow
      role="checkbox"
      aria-checked={isSelected}
      label={teammate.displayName}
      description={teammate.email}
      leading={<Avatar name={teammate.displayName} />}
      trailing={
        <Icon name={isSelected ? 'check-square' : 'square'} color={isSelected ? 'link' : 'muted'} />
      }
      onPress={() => onToggle(teammate.email)}
      style={styles.teammate}
    />
  );
}

/** `form` is the result of `useInviteForm`. */
export function InviteFields({ form }) {
  const { t } = useTranslation('teams');
  const { text, selectedEmails, role } = form.values;
  return (
    <>
      <TextField
        multiline
        label={t('invite.emails')}
        hint={t('invite.emailsHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={form.fieldError}
        onChangeText={(value) => form.updateValues({ text: value })}
      />
      <SegmentedControl
        label={t('invite.role')}
        options={INVITATION_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        value={role}
        onChange={(value) => form.updateValues({ role: value })}
      />
      <Text variant="meta" color="muted" align="center">
        {t(`roleHints.${role}`)}
      </Text>
      {form.teammates.length > 0 && (
        <View role="group" aria-label={t('invite.teammates')}>
          <Text variant="label" color="muted" style={styles.caption}>
            {t('invite.teammates')}
          </Text>
          {form.teammates.map((teammate) => (
            <TeammateRow
              key={teammate.id}
              teammate={teammate}
              isSelected={selectedEmails.includes(teammate.email)}
              onToggle={form.toggleTeammate}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { padding: spacing.xs },
  teammate: { marginHorizontal: -spacing.md },
});
