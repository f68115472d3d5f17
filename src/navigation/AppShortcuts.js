import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CommandPalette } from '../components/Keyboard/CommandPalette';
import { ShortcutsSheet } from '../components/Keyboard/ShortcutsSheet';
import { useShortcuts } from '../hooks/keyboard/useShortcuts';
import { navigationRef } from '../services/navigationRef';
import { runToastAction } from '../services/toast';
import { openQuickAdd } from '../store/quickAddStore';
import { TABS } from './routeTree';

const DESTINATIONS = [
  ...TABS,
  { name: 'Notifications', icon: 'bell', labelKey: 'navigation.notifications' },
  { name: 'Settings', icon: 'settings', labelKey: 'navigation.settings' },
];

function addTask() {
  const { projectId } = navigationRef.getCurrentRoute().params ?? {};
  openQuickAdd(projectId ? { projectId } : {});
}

/** The keys that work on every screen, and the two dialogs that they open. */
export function AppShortcuts() {
  const { t } = useTranslation('matrix');
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const showShortcuts = () => setDialog('shortcuts');

  useShortcuts([
    { key: 'k', hasCommandKey: true, worksWhileTyping: true, run: () => setDialog('palette') },
    { key: 'z', hasCommandKey: true, run: () => runToastAction(t('common:undo')) },
    { key: 'n', run: addTask },
    { key: '/', run: () => navigationRef.navigate('Search') },
    { key: '?', run: showShortcuts },
  ]);

  if (dialog === 'shortcuts') return <ShortcutsSheet onClose={closeDialog} />;
  if (dialog !== 'palette') return null;

  const appCommands = [
    { id: 'newTask', icon: 'plus', label: t('shortcuts.actions.newTask'), run: addTask },
    ...DESTINATIONS.map(({ name, icon, labelKey }) => ({
      id: name,
      icon,
      label: t(`common:${labelKey}`),
      run: () => navigationRef.navigate(name),
    })),
    { id: 'shortcuts', icon: 'command', label: t('shortcuts.title'), run: showShortcuts },
  ];
  return <CommandPalette appCommands={appCommands} onClose={closeDialog} />;
}
