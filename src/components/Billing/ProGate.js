import { useProAccess } from '../../hooks/billing/useProAccess';
import { UpgradePrompt } from './UpgradePrompt';

/** Renders `children` on Pro, and the upgrade prompt for `feature` otherwise. */
export function ProGate({ feature, projectId, style, children }) {
  const { hasPro } = useProAccess(projectId);
  return hasPro ? (
    children
  ) : (
    <UpgradePrompt feature={feature} projectId={projectId} style={style} />
  );
}
