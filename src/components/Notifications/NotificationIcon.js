import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

const APPEARANCE_BY_TYPE = {
  assigned: { icon: 'user-check', tone: 'primary' },
  comment: { icon: 'message-circle', tone: 'primary' },
  completed: { icon: 'check-circle', tone: 'success' },
  due_soon: { icon: 'clock', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'danger' },
  invite: { icon: 'user-plus', tone: 'primary' },
};

// A newer server can send a type that this version of the app does not know.
const DEFAULT_APPEARANCE = { icon: 'bell', tone: 'primary' };

export function useNotificationAppearance(type) {
  const { icon, tone } = APPEARANCE_BY_TYPE[type] ?? DEFAULT_APPEARANCE;
  return { icon, ...useTheme().tones[tone] };
}

export function NotificationIcon({ type }) {
  const { icon, ink, tint } = useNotificationAppearance(type);
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={icon} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
