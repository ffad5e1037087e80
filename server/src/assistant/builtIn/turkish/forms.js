// The verb forms with which Turkish asks, in the notation of the word lists.
import { asWholeWords, patternOf, wordLists } from '../../text/phrases.js';

const { telling, wishing, necessary, welcome } = wordLists('turkishAsks');

const SLOTS = {
  verb: "([a-z][a-z']{1,24}?)",
  passive: '([a-z]{2,24}?(?:[iu]l|n))',
  telling: `(${telling.pattern})`,
  wishing: `${wishing.pattern}(?! (?:ettim|ettik|etmis))`,
  necessary: `${necessary.pattern}(?! (?:yok|degil|kalma))`,
  welcome: welcome.pattern,
};

const NO_STEMS = { verb: '', passive: '', telling: '' };

/** A quick test for the phrases' first suffixes, which spares most clauses the search for a stem. */
function endingOf(phrases) {
  const firstWords = phrases.map((phrase) => phrase.split(' ')[0]);
  return new RegExp(`${patternOf(firstWords, NO_STEMS)}(?![a-z])`);
}

const form = (kind, strength, phrases, { obliges, warns, ...traits } = {}) => ({
  ask: { kind, strength, obliges, warns },
  pattern: asWholeWords(patternOf(phrases, SLOTS), 'g'),
  ending: endingOf(phrases),
  ...traits,
});

/**
 * A `command` is the reader's to do, a `joint` one is done together, and a `passive` one names no
 * doer. `anyVerb` marks endings that only a verb can take, so the stem need not be a listed one.
 * One that `warns` asks by saying what happens otherwise: "ödenmediği takdirde".
 */
export const FORMS = [
  form(
    'command',
    'firm',
    ['{verb}(y)Abilir_mIs(I)n(Iz)', '{verb}(y)Abilir_mIydIn(Iz)', '{verb}(y)Iverir_mIsIn(Iz)'],
    { anyVerb: true, inverts: true },
  ),
  form('command', 'firm', ['{verb}(A)(I)r_mIs(I)n(Iz)', '{verb}(A)(I)r_mIydIn(Iz)'], {
    anyVerb: true,
    inverts: true,
  }),
  form('command', 'firm', ['{verb}mAnIz(I)(,)(;) aksi'], { obliges: true }),
  form('passive', 'firm', ['{passive}mAsI(nI)(,)(;) aksi'], { anyVerb: true, obliges: true }),
  form('command', 'firm', ['{verb}mAnIzI … {wishing}'], { anyVerb: true }),
  form('command', 'firm', ['{verb}mAnI … {wishing}', '{verb}sAnA/{verb}sAnIzA']),
  form(
    'command',
    'firm',
    [
      '{verb}mAnIz … {necessary}',
      '{verb}mAlIsIn(Iz)',
      '{verb}mAk(lA) zorundasın*/durumundasın*/yükümlüsün*',
    ],
    { anyVerb: true, obliges: true },
  ),
  form('command', 'firm', ['{verb}mAn … {necessary}', '{verb}mAn(Iz)A ihtiya* var/duy*'], {
    obliges: true,
  }),
  form(
    'command',
    'firm',
    [
      '{verb}(y)AbilirsAn(Iz) … {welcome}',
      '{verb}mAyI (dA) (sakın/lütfen) unutma(yın)(ız)/atlama(yın)/unutmuşsun(uz)',
      '{verb}mAyI ihmal etme(yin)',
    ],
    { anyVerb: true },
  ),
  form('command', 'firm', [
    '{verb}(A)(I)rsAn(Iz) … {welcome}',
    '{verb}(y)(Abil)sAn(Iz) … {welcome}',
    '{verb}mAn(Iz) (çok/daha/da/de) {welcome}',
    '{verb}mAn(Iz)dA fayda/yarar',
    '{verb}mA(yA) şansın(ız)/imkânın(ız)/fırsatın(ız)/vaktin(iz)/ihtimalin(iz) var/ol*',
    '{verb}(y)Iver(in)',
    '{verb}sAn(Iz) diyor*/diyecek*/diye',
  ]),
  form('command', 'soft', [
    '{verb}(y)Abil(ir)sAn(Iz)',
    '{verb}mAn(Iz)(DIr)$',
    '{verb}sAn(Iz)$',
    '{verb}(y)AbilAcAk_mIsIn(Iz)',
  ]),
  form('command', 'soft', ['{telling}(A)(I)rsAn(Iz) … … *rIm/*rIz/*AlIm/*AyIm/*AcAğI*/*cAm/*cAz']),
  form('command', 'dated', [
    '{verb}(A)(I)rsAn(Iz) … … *rIm/*rIz/*AlIm/*AyIm/*AcAğI*',
    '{verb}(A)(I)rsAn(Iz)$',
    '{verb}(y)AcAksIn(Iz)',
    '{verb}(A)(I)rsIn(Iz) artık/herhalde/değil',
  ]),
  form('command', 'dated', ['{verb}(A)(I)rsAn(Iz) … kalmaz/durmaz/aksamaz/gecikmez/beklemez'], {
    quoted: true,
  }),
  form(
    'passive',
    'firm',
    [
      '{passive}mAsInI … rica*/arz/talep/istirham*/ihtar*/istiyor*',
      '{passive}mAsI … rica*/husus*/gereğini/ihtar*/mümkün',
      '{passive}mAsI(,) *mAdIğI takdirde',
    ],
    { anyVerb: true },
  ),
  form('passive', 'soft', ['{passive}mAsI … {necessary}'], {
    anyVerb: true,
    obliges: true,
  }),
  form(
    'passive',
    'soft',
    [
      '{passive}Abilir_mI$',
      '{passive}mAsInA bağlı*/ihtiya*',
      '{passive}Abil(ir)sA',
      '{passive}(Ir)sA … {welcome}',
      '{passive}mAsIndA fayda/yarar',
    ],
    { anyVerb: true, quoted: true },
  ),
  form(
    'passive',
    'soft',
    ['{passive}mAlI(dIr)$', '{passive}sIn lütfen', '{passive}sIn$', '{passive}mAk zorunda(dır)'],
    { anyVerb: true, quoted: true },
  ),
  form('passive', 'dated', ['{verb}mAsI … {necessary}', '{verb}mAlArI … {necessary}'], {
    quoted: true,
  }),
  form(
    'passive',
    'dated',
    [
      '{passive}mAsInI … bekl*',
      '{passive}mAsI(DIr)$',
      '{passive}mAsI,/{passive}mAsI;',
      '{verb}mAsInI/{verb}mAlArInI … rica ed*',
    ],
    { anyVerb: true },
  ),
  form(
    'command',
    'dated',
    ['{verb}mAdIğInIz takdirde', '{verb}mAmAnIz halinde/durumunda', '{verb}mAzsAn(Iz)'],
    { warns: true },
  ),
  // The subject of "belge yüklenmediği takdirde" lacks the ending that "belgenin yüklenmesi" needs.
  form('passive', 'dated', ['{passive}mAdIğI takdirde'], {
    anyVerb: true,
    warns: true,
    quoted: true,
  }),
  form('passive', 'dated', ['{passive}mAmAsI halinde/durumunda'], {
    anyVerb: true,
    warns: true,
  }),
  form('joint', 'soft', [
    '{verb}(y)Abilir_mIyIz',
    '{verb}(y)AlIm lütfen',
    '{verb}(y)AlIm$',
    '{verb}sAk … {welcome}',
  ]),
  form('joint', 'dated', [
    '{verb}mAmIz … gerek/gerekiyor/gerekecek/gerekmekte*/lazım/şart',
    '{verb}mAlIyIz',
    '{verb}mAmIzI ist*/bekl*/talep',
  ]),
];

export const ANY_ENDING = new RegExp(FORMS.map(({ ending }) => ending.source).join('|'));
