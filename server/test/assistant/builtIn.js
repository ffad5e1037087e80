import { createAssistant } from '../../src/assistant/assistant.js';
import { builtInEngine } from '../../src/assistant/builtIn/engine.js';

export const assistant = createAssistant(builtInEngine);

export const OWNER = { name: 'Deniz Aksoy', email: 'deniz@poyraz.example' };

/** A mail from outside that came on Tuesday 5 January 2027. */
export const mailSaying = (text, more) => ({
  owner: OWNER,
  from: { name: 'Selin Koç', email: 'selin@mavikil.example' },
  to: [OWNER],
  subject: '',
  receivedAt: '2027-01-05T09:00:00+03:00',
  text,
  ...more,
});

export const assess = (text, more) => assistant.assess(mailSaying(text, more));
