import pino from 'pino';

/** Warnings and errors in full. The product's own log leaves messages out, since they can quote mail. */
export const plainLog = (level = 'warn') => pino({ level, base: undefined }, process.stderr);
