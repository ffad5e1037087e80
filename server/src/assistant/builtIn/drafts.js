const WORDING = {
  tr: {
    greeting: 'Merhaba',
    short: 'E-postanızı aldım, teşekkür ederim.',
    detailed: 'E-postanız için teşekkür ederim. Konuyu inceleyip size dönüş yapacağım.',
    decline: 'E-postanız için teşekkür ederim. Ne yazık ki şu anda olumlu yanıt veremiyorum.',
  },
  en: {
    greeting: 'Hello',
    short: 'Thank you, I have received your e-mail.',
    detailed: 'Thank you for your e-mail. I will look into it and get back to you.',
    decline: 'Thank you for your e-mail. Unfortunately I cannot help with this at the moment.',
  },
};

export function drafts({ language }) {
  const { greeting, ...byTone } = WORDING[language];
  return Object.entries(byTone).map(([tone, text]) => ({ tone, body: `${greeting},\n\n${text}` }));
}
