import PQueue from 'p-queue';

/** Gives `inLane(key, work)`, which runs at most `concurrency` works of one key at once, in order. */
export function createLanes(concurrency) {
  const lanes = new Map();
  const open = (key) => new PQueue({ concurrency }).on('idle', () => lanes.delete(key));

  return (key, work) => {
    if (!lanes.has(key)) lanes.set(key, open(key));
    return lanes.get(key).add(work);
  };
}
