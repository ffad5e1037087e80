import { createServer } from 'node:http';
import { listen } from '@turna/server/core/listen';
import express from 'express';
import multer from 'multer';
import { sendToTurna } from '../standIns/mailSender.js';
import { caughtPage, deskPage } from './pages.js';

// A saved mail may start with an mbox "From " line, which is no header.
const withoutMboxLine = (bytes) =>
  bytes.subarray(0, 5).toString() === 'From ' ? bytes.subarray(bytes.indexOf('\n') + 1) : bytes;

/** The dev-only page: demo logins, what the stand-ins caught, and a way to send mail in. Always on loopback. */
export async function startDesk({ DESK_PORT, INBOUND_PORT, PUBLIC_URL }, standIns) {
  const desk = express();

  // It shows sign-in codes, so another site must not reach it under a name of its own.
  desk.use((request, response, next) =>
    ['localhost', '127.0.0.1'].includes(request.hostname) ? next() : response.sendStatus(403),
  );
  desk.get('/', (request, response) => response.send(deskPage(PUBLIC_URL, request.query.sonuc)));
  desk.get('/yakalananlar', (_request, response) => response.send(caughtPage(standIns)));

  desk.post(
    '/',
    multer().single('eml'),
    async ({ body: { from, to, subject, text }, file }, response) => {
      const message = file
        ? { envelope: { from: 'desk@turna.example', to }, raw: withoutMboxLine(file.buffer) }
        : { from, to, subject, text };
      const result = await sendToTurna(INBOUND_PORT, message).then(
        () => `${to} adresine teslim edildi.`,
        (error) => `Gönderilemedi: ${error.message}`,
      );
      response.redirect(303, `/?${new URLSearchParams({ sonuc: result })}`);
    },
  );

  const http = createServer(desk);
  const port = await listen(http, {
    host: '127.0.0.1',
    port: Number(DESK_PORT),
    setting: 'DESK_PORT',
  });
  return { port, stop: () => new Promise((resolve) => http.close(resolve).closeAllConnections()) };
}
