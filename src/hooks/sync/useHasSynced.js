import { useAccount } from '../data/useAccount';
import { useRow } from '../data/useRow';

/** False until the user's row first reaches this device. A client link has no such row. */
export function useHasSynced() {
  const { userId, isClient } = useAccount();
  return Boolean(useRow('user', userId) || isClient);
}
