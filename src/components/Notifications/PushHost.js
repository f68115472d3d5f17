import { useAccount } from '../../hooks/data/useAccount';
import { useServices } from '../../hooks/data/useServices';
import {
  usePushRegistration,
  usePushUnregistration,
} from '../../hooks/notifications/usePushRegistration';
import { useCurrentRoute } from '../../hooks/useCurrentRoute';
import { usePushStore } from '../../store/pushStore';
import { PushBanner } from './PushBanner';

function SignedInPush({ userId }) {
  usePushRegistration(userId);
  // The tap that launched the app is delivered on subscription, and needs a mounted navigator.
  const isNavigationReady = useCurrentRoute(() => true);
  return isNavigationReady ? <PushBanner /> : null;
}

function SignedOutPush({ registration }) {
  usePushUnregistration(registration);
  return null;
}

/** Connects the Push service to the current account. Mounted once, inside the navigation container. */
export function PushHost() {
  const { push } = useServices();
  const { userId } = useAccount();
  const registration = usePushStore((state) => state.registration);
  if (!push) return null;
  if (userId) return <SignedInPush key={userId} userId={userId} />;
  return registration ? <SignedOutPush registration={registration} /> : null;
}
