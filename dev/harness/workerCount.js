/** Tests often wait, so two cores have room for three. More would not fit in PostgreSQL's usual 100 connections. */
export const workerCount = 3;
