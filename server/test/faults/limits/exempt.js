/** The entries of limits.js that are not tried under the memory cap, by the reason. */
export const exemptLimits = Object.values({
  'A time or a default, which no input can exceed': {
    signInLimits: 'codeDigits codeMinutes lockMinutes sessionDays adminSessionHours activationDays',
    uploadLimits: 'unclaimedHours',
    assistantLimits: 'summaryHour doneTodoDays alertDays followUpDays answerWorkingDays',
    calendarLimits: 'usualReminderMinutes',
    listLimits: 'usualPage',
  },
  'How much is read or shown; nothing is refused': {
    mailLimits: 'remoteImages',
    mailboxLimits: 'conversationRows',
    searchLimits: 'queryWords textLength',
    sendingLimits: 'excerptLength',
    assistantLimits:
      'classifierLength summaryLength summarySentences digestMails fewestBullets mostBullets listedTodos listedMails',
    contactLimits: 'listedProblems',
    importLimits: 'listedSkips',
    calendarLimits: 'eventsPerPage',
  },
  'Held by the device': {
    mailboxLimits: 'offlinePerFolder',
    chatLimits: 'keptOffline',
    calendarLimits: 'offlineDays',
    deviceLimits: 'bodyCharacters queryCharacters unusedDays',
  },
  'A handful of tries, in accounts/signIn and today/today': {
    signInLimits: 'codeAttempts resendSeconds',
    assistantLimits: 'regenerationsPerDay',
  },
  'In privacy/imageProxy, since the production server fetches nothing from loopback': {
    mailLimits: 'remoteImageBytes',
  },
})
  .flatMap(Object.entries)
  .flatMap(([group, keys]) => keys.split(' ').map((key) => `${group}.${key}`));
