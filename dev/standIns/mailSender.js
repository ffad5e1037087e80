import nodemailer from 'nodemailer';

/** Plays the mail gateway: hands a nodemailer message to Turna's SMTP listener. */
export const sendToTurna = (inboundPort, message) =>
  nodemailer.createTransport({ host: '127.0.0.1', port: inboundPort }).sendMail(message);
