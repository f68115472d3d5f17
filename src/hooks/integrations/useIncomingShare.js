import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { readIncomingShare } from '../../services/incomingShare';

const EMPTY_SHARE = { text: '', files: [] };

/** The `{ text, files }` that another app shared, or null while it is being read. */
export function useIncomingShare() {
  const [share, setShare] = useState(null);
  useEffect(() => {
    const readShare = () => readIncomingShare().then(setShare, () => setShare(EMPTY_SHARE));
    readShare();
    // A second share opens the same URL while this screen is still mounted.
    const subscription = Linking.addEventListener('url', readShare);
    return () => subscription.remove();
  }, []);
  return share;
}
