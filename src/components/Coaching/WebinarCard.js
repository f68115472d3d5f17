import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getWebinarEnd } from '../../../domain/coaching/webinars';
import { useNow } from '../../hooks/data/useNow';
import { useOperation } from '../../hooks/data/useOperation';
import { useProfile } from '../../hooks/data/useProfile';
import { describeError } from '../../locales/describeError';
import { formatDateTime } from '../../locales/format';
import { addCalendarEvent } from '../../services/calendarEvent';
import { openUrl } from '../../services/openUrl';
import { showToast } from '../../services/toast';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';

const showError = (error) => showToast({ tone: 'danger', message: describeError(error) });

function addToCalendar(webinar) {
  addCalendarEvent({
    id: `webinar-${webinar.id}@fourmost`,
    title: webinar.title,
    description: webinar.description,
    location: webinar.joinUrl ?? '',
    start: webinar.startsAt,
    end: getWebinarEnd(webinar),
  }).catch(showError);
}

function RegistrationButtons({ webinar, onChange }) {
  const { t } = useTranslation('coaching');
  const { mutate, isPending } = useOperation('coaching.setRegistration', {
    onSettled: () => onChange(),
  });
  const setRegistration = (isRegistered) => mutate({ webinarId: webinar.id, isRegistered });

  if (!webinar.isRegistered) {
    return (
      <Button
        size="small"
        label={t('webinars.register')}
        isLoading={isPending}
        onPress={() => setRegistration(true)}
      />
    );
  }
  return (
    <>
      {webinar.joinUrl && (
        <Button
          size="small"
          icon="video"
          label={t('webinars.join')}
          onPress={() => openUrl(webinar.joinUrl)}
        />
      )}
      <Button
        size="small"
        variant="soft"
        icon="calendar"
        label={t('webinars.addToCalendar')}
        onPress={() => addToCalendar(webinar)}
      />
      <Button
        variant="link"
        label={t('webinars.unregister')}
        isLoading={isPending}
        onPress={() => setRegistration(false)}
      />
    </>
  );
}

export function WebinarCard({ webinar, isRecorded, onRegistrationChange }) {
  const { t } = useTranslation('coaching');
  const { timezone } = useProfile();
  const now = useNow();
  return (
    <Card role="group" label={webinar.title} style={styles.card}>
      <ChipRow style={styles.row}>
        <Chip
          size="small"
          tone={isRecorded ? 'neutral' : 'primary'}
          label={formatDateTime(webinar.startsAt, timezone, now)}
        />
        {webinar.isRegistered && !isRecorded && (
          <Chip size="small" tone="success" icon="check" label={t('webinars.registered')} />
        )}
      </ChipRow>
      <Text variant="card">{webinar.title}</Text>
      <Text>{webinar.description}</Text>
      <Text variant="meta" color="muted">
        {t('webinars.details', { host: webinar.host, minutes: webinar.durationMinutes })}
      </Text>
      <ChipRow style={[styles.row, styles.actions]}>
        {isRecorded ? (
          <Button
            size="small"
            variant="soft"
            icon="play"
            label={t('webinars.watch')}
            onPress={() => openUrl(webinar.recordingUrl)}
          />
        ) : (
          <RegistrationButtons webinar={webinar} onChange={onRegistrationChange} />
        )}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { rowGap: spacing.xs },
  actions: { marginTop: spacing.sm },
});
