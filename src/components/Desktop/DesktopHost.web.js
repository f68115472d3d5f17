import { useHasPersonalPro } from '../../hooks/billing/useHasPersonalPro';
import { useProfile } from '../../hooks/data/useProfile';
import { useRow } from '../../hooks/data/useRow';
import { useDesktopAlerts } from '../../hooks/desktop/useDesktopAlerts';
import { useIsDesktopWindow } from '../../hooks/desktop/useIsDesktopWindow';
import { DesktopGate } from './DesktopGate';
import { UpdateNotice } from './UpdateNotice';

function DesktopAlerts() {
  useDesktopAlerts();
  return null;
}

function DesktopAccount() {
  const hasPro = useHasPersonalPro();
  const ownTeam = useRow('team', useProfile().teamId);
  if (hasPro) return <DesktopAlerts />;
  // The plan is unknown until the user's teams have loaded.
  return ownTeam ? <DesktopGate /> : null;
}

export function DesktopHost({ showsAccount }) {
  const isDesktopWindow = useIsDesktopWindow();
  return (
    <>
      <UpdateNotice />
      {showsAccount && isDesktopWindow && <DesktopAccount />}
    </>
  );
}
