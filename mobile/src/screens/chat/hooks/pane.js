import { createContext, use } from 'react';

/**
 * What every message of an open conversation or thread needs:
 *
 *   people, members, clock, writes, inThread
 *   openSheet(name, message)    one of MessageSheets
 *   openThread(message), startEditing(message), viewPhoto({ path, file })
 */
export const PaneContext = createContext(null);

export const usePane = () => use(PaneContext);
