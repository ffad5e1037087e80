import { relays } from './relays.js';

const GATHERING_MS = 5;
const GAP_CHECK_MS = 1000;
const GAP = { type: 'gap' };

/** Hands each committed event to the relays of every server process. Gives the function that stops it. */
export function startEventBus(context, io, cluster) {
  const { log, events } = context;
  const unsent = [];
  let seen = {};

  async function relay(event, atHand) {
    try {
      await relays[event.type](context, io, event, atHand);
    } catch (err) {
      log.error({ err, type: event.type }, 'a live event could not be relayed');
    }
  }

  function sendToOthers() {
    if (unsent.length > 0) io.serverSideEmit('committed', unsent.splice(0));
  }

  function publish(event, atHand) {
    // Each sending is a transaction, so the events of a busy moment share one.
    if (unsent.push(event) === 1) setTimeout(sendToOthers, GATHERING_MS);
    relay(event, atHand);
  }

  // Nothing is replayed: events are lost while a process is cut off, and when one dies just after a commit.
  async function lookForGap() {
    const now = { listener: cluster.listener(), processes: await io.sockets.adapter.serverCount() };
    if (!now.listener) return;
    if (cluster.takeLoss() || now.listener !== seen.listener) publish(GAP);
    else if (now.processes < seen.processes) relay(GAP);
    seen = now;
  }

  io.on('committed', (batch) => batch.forEach((event) => relay(event)));
  events.on('committed', publish);
  const gapCheck = setInterval(lookForGap, GAP_CHECK_MS);

  return () => {
    clearInterval(gapCheck);
    events.off('committed', publish);
    sendToOthers();
  };
}
