import { useHasPersonalPro } from '../../hooks/billing/useHasPersonalPro';
import { useProfile } from '../../hooks/data/useProfile';
import { useRow } from '../../hooks/data/useRow';
import { useDesktopAlerts } from '../../hooks/desktop/useDesktopAlerts.web';
import { useIsDesktopWindow } from '../../hooks/desktop/useIsDesktopWindow.web';
import { DesktopGate } from './DesktopGate.web';
import { UpdateNotice } from './UpdateNotice.web';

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
