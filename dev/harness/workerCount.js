import { availableParallelism } from 'node:os';

/** Each test worker runs a server or two, and all of them must fit in PostgreSQL's usual 100 connections. */
export const workerCount = Math.min(availableParallelism(), 3);
