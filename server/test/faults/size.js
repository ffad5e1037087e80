/** The first in `npm test`, the second in `npm run test:faults`. */
export const sized = (usual, full) => (process.env.FAULTS === 'full' ? full : usual);
