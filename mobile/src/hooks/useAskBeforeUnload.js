import { useEffect } from 'react';
import { useServices } from '../services/context';

/** While `unsaved`, a browser asks before it reloads or closes the page. */
export function useAskBeforeUnload(unsaved) {
  const { askBeforeUnload } = useServices();
  useEffect(() => (unsaved ? askBeforeUnload?.() : undefined), [unsaved, askBeforeUnload]);
}
