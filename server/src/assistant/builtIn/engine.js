import { assistantLimits } from '@turna/common/limits';
import { fold } from '@turna/common/turkish';
import { sentencesOf } from '../sentences.js';
import { digest } from './digest.js';
import { drafts } from './drafts.js';
import { readRequest } from './requests.js';

const SALES_WORDS = [
  'indirim',
  'kampanya',
  'firsat',
  'ucretsiz',
  'webinar',
  'abonelik',
  'bulten',
  'unsubscribe',
  'discount',
  'newsletter',
];
const TROUBLE_WORDS = [
  'ariza',
  'gecik',
  'hasar',
  'iptal',
  'sikayet',
  'ceza',
  'ihtar',
  'overdue',
  'damaged',
  'delayed',
];
const REASONS = {
  important: 'Bir sorun bildiriliyor',
  other: 'Bilgi amaçlı',
  canWait: 'Toplu gönderim',
};
const COMFORTABLE_SUMMARY = 180;

const countIn = (text, words) => words.filter((word) => text.includes(word)).length;

const isBulk = ({ headers }) =>
  'list-unsubscribe' in headers ||
  /bulk|list/i.test(headers.precedence) ||
  /auto-replied/i.test(headers['auto-submitted']);

function classify(mail) {
  const opening = mail.text.slice(0, assistantLimits.classifierLength);
  const words = fold(`${mail.subject}\n${opening}`);
  if (!mail.sender.colleague && (isBulk(mail) || countIn(words, SALES_WORDS) >= 2))
    return 'canWait';
  return sentencesOf(opening).some(readRequest) || countIn(words, TROUBLE_WORDS) > 0
    ? 'important'
    : 'other';
}

/** The first request, or else the opening sentence, and then the next most telling one if it fits. */
function summarise(sentences, request) {
  const [point = '', context = ''] = new Set([request, ...sentences].filter(Boolean));
  const both = `${point} ${context}`.trim();
  return /[.!?]$/.test(point) && both.length <= COMFORTABLE_SUMMARY ? both : point;
}

/** Turkish and English analysis in process: it needs no model and no network. */
export const builtInEngine = {
  assess(mail) {
    const priority = classify(mail);
    const sentences = sentencesOf(mail.text || mail.subject);
    const requests = priority === 'canWait' ? [] : sentences.map(readRequest).filter(Boolean);
    const asker = mail.from.name ? [mail.from.name] : [];
    return {
      priority,
      reason: requests.length > 0 ? 'Sizden bir iş isteniyor' : REASONS[priority],
      expectsReply: requests.length > 0,
      meeting: sentences.find((sentence) => /toplanti|meeting/.test(fold(sentence))),
      summary: summarise(sentences, requests[0]?.sentence),
      todos: requests.map(({ sentence, text, people }) => ({
        text,
        people: people.length > 0 ? people : asker,
        when: sentence,
      })),
    };
  },

  drafts,
  digest,
};
