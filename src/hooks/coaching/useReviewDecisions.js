import { useEffect, useState } from 'react';

import { DAY_MS } from '../../../domain/days';
import { useEngine } from '../data/useEngine';

const STORAGE_KEY = 'weeklyReview';
const RESUME_WINDOW_MS = DAY_MS;

// Without storage a review still works, but a reload restarts it.
const ignoreStorageError = () => {};

/** The decisions of the review in progress, stored on the device. Null until they have loaded. */
export function useReviewDecisions() {
  const { local } = useEngine();
  const [decisions, setDecisions] = useState(null);

  useEffect(() => {
    async function loadDecisions() {
      const stored = await local.get(STORAGE_KEY).catch(ignoreStorageError);
      const canResume = stored && Date.now() - stored.savedAt < RESUME_WINDOW_MS;
      setDecisions(canResume ? stored.decisions : []);
    }
    loadDecisions();
  }, [local]);

  function saveDecisions(nextDecisions) {
    setDecisions(nextDecisions);
    local
      .set(STORAGE_KEY, { decisions: nextDecisions, savedAt: Date.now() })
      .catch(ignoreStorageError);
  }

  return { decisions, saveDecisions };
}
