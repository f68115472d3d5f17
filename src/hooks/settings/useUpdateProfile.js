import { useAccount } from '../data/useAccount';
import { useEngine } from '../data/useEngine';

export function useUpdateProfile() {
  const engine = useEngine();
  const { userId } = useAccount();
  return (fields) => engine.update('user', userId, fields);
}
