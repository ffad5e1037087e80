const EXPLANATIONS = {
  lookAlikeDomain: (known) =>
    `Alan adı, tanıdığınız ${known} alan adına benziyor ama aynısı değil.`,
  knownName: (known) => `Bu adı başka bir adresle tanıyorsunuz: ${known}`,
  failedAuthentication: () => 'İletinin gerçekten bu adresten geldiği doğrulanamadı.',
  ownDomain: () => 'Kurumunuzun adresini taşıyor ama dışarıdan geldi ve doğrulanamadı.',
  divertedReply: (address) => `Yanıtınız gönderene değil, başka bir adrese gidecek: ${address}`,
  changedIban: (known) =>
    known
      ? `Banka hesabı değişmiş görünüyor. Daha önce bildirilen IBAN: ${known.match(/.{1,4}/g).join(' ')}`
      : 'Banka hesabının değiştiğini bildiriyor.',
};

export const warningText = {
  title: 'Bu ileti sahte olabilir',
  sender: 'Gönderen: ',
  explain: ({ kind, known }) => EXPLANATIONS[kind](known),
  names: {
    lookAlikeDomain: 'Benzer alan adı',
    knownName: 'Tanıdık ad, yeni adres',
    failedAuthentication: 'Doğrulanamadı',
    ownDomain: 'Kurum dışından geldi',
    divertedReply: 'Farklı yanıt adresi',
    changedIban: 'IBAN değişikliği',
  },
  advice: 'Ödeme yapmadan ya da bilgi paylaşmadan önce göndereni bildiğiniz bir numaradan arayın.',
  verify: 'Göndereni doğruladım',
  verifyQuestion: 'Uyarı kaldırılsın mı?',
  verifyWarning: (email) =>
    `${email} adresi ve bu iletideki hesap bilgileri artık tanıdık sayılır. Yalnızca e-posta dışında bir yolla teyit ettiyseniz kaldırın.`,
  confirmVerify: 'Uyarıyı kaldır',
};

export const priorityText = {
  chosenByUser: 'Bu önceliği siz belirlediniz',
  hints: {
    important: 'Sizden bir şey bekleyenler',
    other: 'Bilgi amaçlı olanlar',
    canWait: 'Bültenler ve tanıtımlar',
  },
  always: 'Bu gönderen için her zaman',
  alwaysHint: (email, name) => `${email} adresinden gelenler “${name}” olur`,
  ruleSaved: (name) => `Bu gönderenin yeni iletileri “${name}” olacak`,
};
