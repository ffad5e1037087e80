/** Answering, archiving or reprioritising a mail changes Bugün too. */
export function followMailForToday({ socket, refresh }) {
  socket.on('mail:changed', () => refresh('today'));
}
