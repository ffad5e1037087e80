// What kind of mail this is, from its sender, its subject and the opening of its text.
import { wordLists } from '../../text/phrases.js';
import { foldInPlace } from '../../text/words.js';
import { soundOf } from './classifier.js';
import { isAutomatic, isAutoReply, isBulk, isSelling } from './senders.js';

const lists = wordLists('priority');
const { goodNews, thanking } = wordLists('summary');

const OPENING_CLAUSES = 7;
const TROUBLE_THRESHOLD = 1;
// In a longer mail a negation is only part of the story.
const SHORT_MAIL_CLAUSES = 5;

/** The words of trouble in a folded clause, unless it denies them: "hasar yok". */
export function troubleIn(folded) {
  const refused = lists.refusal.allIn(folded);
  if (refused.length > 0) return refused;
  const grave = lists.graveTrouble.allIn(folded);
  const weighty = grave.length > 0 && lists.supposing.isIn(folded) ? [] : [...grave, ...grave];
  const found = [...weighty, ...lists.trouble.allIn(folded)].filter(
    (word) => !lists.notTrouble.is(word),
  );
  return found.length > 0 && lists.denial.isIn(folded) ? [] : found;
}

const isGrave = ({ folded }) =>
  lists.refusal.isIn(folded) ||
  (lists.graveTrouble.isIn(folded) &&
    !lists.supposing.isIn(folded) &&
    troubleIn(folded).length > 0);

const isCalm = (subject, clauses) =>
  lists.resolved.isIn(subject) ||
  clauses.some(({ folded }) => lists.resolved.isIn(folded) || lists.noAction.isIn(folded));

/** "Su akmıyor" is one, and "hasar yok" none. */
const isSetback = ({ folded }) =>
  lists.setback.isIn(folded) &&
  !lists.unwanted.isIn(folded) &&
  !(lists.denial.isIn(folded) && lists.trouble.isIn(folded));

/** Words of trouble, or none, in a mail that sounds pressing and does not say that all is well again. */
function kindOfConcern(subject, clauses, pressing) {
  const inText =
    clauses.flatMap((clause) => troubleIn(clause.folded)).length / Math.max(1, clauses.length / 10);
  const inSubject = /^(re|ynt):/.test(subject) ? 0 : troubleIn(subject).length;
  const trouble = Math.min(3, inText + inSubject);
  const calm = isCalm(subject, clauses) ? 3 : 0;
  const setbacks = clauses.length > SHORT_MAIL_CLAUSES ? 0 : clauses.filter(isSetback).length;
  if (trouble + setbacks + pressing - calm < TROUBLE_THRESHOLD) return null;
  return trouble > 0 ? 'trouble' : 'pressing';
}

function isRescheduling(texts) {
  const isEvent = (text) => lists.meeting.isIn(text) || lists.otherEvent.isIn(text);
  const movesToTime = (text) => /\d[:.]\d\d'?y?[ae] /.test(text);
  return texts.some(
    (text) =>
      (lists.moved.isIn(text) && (isEvent(text) || movesToTime(text))) ||
      (lists.cancelled.isIn(text) && isEvent(text)),
  );
}

function kindOfRequest(tasks) {
  if (tasks.every((task) => task.kind === 'question')) return 'question';
  if (tasks.some((task) => task.when)) return 'deadline';
  return tasks.some((task) => lists.approval.isIn(task.clause.folded)) ? 'approval' : 'request';
}

export function kindOf(mail, { audience, clauses, tasks }) {
  const subject = foldInPlace(mail.subject);
  const words = `${subject}\n${foldInPlace(mail.opening)}`;
  const texts = [subject, ...clauses.map((clause) => clause.folded)];
  const sound = soundOf(words);

  if (isAutoReply(mail, subject, words)) return 'autoReply';
  if (lists.calendarReply.opens(subject)) return 'notice';
  if (!mail.sender.colleague && isSelling(mail, words, { audience, sound, tasks }))
    return isBulk(mail) ? 'bulk' : 'selling';
  if (audience !== 'reader' && lists.social.allIn(words).length > 1) return 'social';
  if (tasks.length > 0) return kindOfRequest(tasks);
  if (audience === 'other') return 'copy';
  if (clauses.slice(0, OPENING_CLAUSES).some(isGrave) && !isCalm(subject, clauses))
    return 'trouble';
  if (audience === 'group') return 'announcement';
  // A robot's routine notices sound like its alarms, so there only the words count.
  const concern = kindOfConcern(subject, clauses, isAutomatic(mail) ? 0 : sound.pressing);
  if (concern !== 'trouble' && isRescheduling(texts.slice(0, OPENING_CLAUSES)))
    return 'rescheduling';
  if (concern) return concern;
  if (isAutomatic(mail)) return 'notice';
  if (thanking.isIn(subject)) return 'thanks';
  return texts.some(goodNews.isIn) ? 'goodNews' : 'information';
}

/** Each kind's priority, and the reason that the reader is shown. */
export const PRIORITIES = {
  deadline: ['important', 'Tarihi belli bir iş isteniyor'],
  approval: ['important', 'Onayınız bekleniyor'],
  request: ['important', 'Sizden bir iş isteniyor'],
  question: ['important', 'Size bir soru soruluyor'],
  trouble: ['important', 'Bir sorun bildiriliyor'],
  pressing: ['important', 'İlginizi gerektiriyor olabilir'],
  rescheduling: ['important', 'Programınız değişiyor'],
  copy: ['other', 'Başkasına hitaben yazılmış'],
  announcement: ['other', 'Genel duyuru'],
  notice: ['other', 'Otomatik bildirim'],
  thanks: ['other', 'Teşekkür iletisi'],
  goodNews: ['other', 'Sizden bir iş istenmiyor'],
  information: ['other', 'Sizden bir iş istenmiyor'],
  autoReply: ['canWait', 'Otomatik yanıt'],
  bulk: ['canWait', 'Toplu gönderim'],
  selling: ['canWait', 'Tanıtım iletisine benziyor'],
  social: ['canWait', 'İş dışı duyuru'],
};
