const MEGABYTE = 1024 * 1024;

export const signInLimits = {
  codeDigits: 6,
  codeAttempts: 5,
  codeMinutes: 5,
  resendSeconds: 30,
  lockMinutes: 15,
  sessionDays: 30,
  adminSessionHours: 12,
  activationDays: 7,
  shortestPassword: 10,
  longestPassword: 256,
};

export const mailLimits = {
  incomingBytes: 50 * MEGABYTE,
  bodyLength: 2_000_000,
  remoteImages: 200,
  remoteImageBytes: 10 * MEGABYTE,
  signatureLength: 2000,
};

export const mailboxLimits = {
  customFolders: 500,
  folderNameLength: 60,
  changedAtOnce: 1000,
  alsoSwept: 50_000,
  senderRules: 5000,
  conversationRows: 200,
  offlinePerFolder: 200,
  bodiesAtOnce: 25,
};

export const searchLimits = {
  queryLength: 200,
  people: 50,
  peopleLength: 4000,
  queryWords: 8,
  textLength: 100_000,
};

export const uploadLimits = {
  fileBytes: 25 * MEGABYTE,
  unclaimedBytes: 1024 * MEGABYTE,
  unclaimedHours: 48,
};

export const sendingLimits = {
  attachmentBytes: 25 * MEGABYTE,
  attachments: 200,
  recipients: 500,
  subjectLength: 1000,
  bodyLength: 500_000,
  excerptLength: 5000,
  outOfOfficeLength: 2000,
};

export const assistantLimits = {
  classifierLength: 2000,
  summaryLength: 280,
  summarySentences: 2,
  todoLength: 140,
  digestMails: 50,
  fewestBullets: 3,
  mostBullets: 6,
  regenerationsPerDay: 3,
  summaryHour: 7,
  doneTodoDays: 7,
  todoPeople: 10,
  listedTodos: 500,
  listedMails: 50,
  alertDays: 7,
  followUpDays: 30,
  answerWorkingDays: 3,
};

export const chatLimits = {
  messageLength: 4000,
  shortestName: 2,
  longestName: 40,
  descriptionLength: 300,
  members: 10_000,
  files: 10,
  previewBytes: 8 * MEGABYTE,
  emojiPerMessage: 40,
  searchLength: 200,
  keptOffline: 1000,
};

export const contactLimits = {
  perOwner: 50_000,
  nameLength: 200,
  notesLength: 5000,
  valuesOfAKind: 20,
  groups: 200,
  importBytes: 50 * MEGABYTE,
  listedProblems: 500,
};

export const importLimits = {
  fileBytes: 100 * 1024 * MEGABYTE,
  partBytes: 8 * MEGABYTE,
  listedSkips: 100,
};

export const deviceLimits = {
  bodyCharacters: 150_000_000,
  queryCharacters: 100_000_000,
  unusedDays: 14,
};

export const adminLimits = {
  importRows: 5000,
  importBytes: 5 * MEGABYTE,
  unpackedSheetBytes: 100 * MEGABYTE,
  aliases: 50,
  groupAddressMembers: 1000,
  groupNameLength: 60,
  groupColleagues: 50_000,
  smallestQuotaBytes: 100 * MEGABYTE,
  largestQuotaBytes: 10_000 * 1024 * MEGABYTE,
};

export const listLimits = {
  usualPage: 50,
  largestPage: 200,
};

export const calendarLimits = {
  titleLength: 300,
  locationLength: 1000,
  notesLength: 10_000,
  mostAttendees: 500,
  longestDays: 1000,
  mostRepeats: 5000,
  usualReminderMinutes: 15,
  earliestReminderMinutes: 7 * 24 * 60,
  eventsPerPage: 2000,
  offlineDays: 30,
  invitationBytes: 2 * MEGABYTE,
  importBytes: 50 * MEGABYTE,
};

export const workingDay = { startHour: 9, endHour: 18, halfDayEndHour: 13 };
