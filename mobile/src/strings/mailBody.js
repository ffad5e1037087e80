export const bodyText = {
  title: 'İleti içeriği',
  imagesBlocked: 'Uzak görseller engellendi',
  showImages: 'Görselleri göster',
  imagesLoading: 'Görseller yükleniyor…',
  imagesFailed: (count) => `${count} görsel yüklenemedi`,
  trackersExplained:
    'Bu iletide, onu ne zaman ve nerede açtığınızı bildiren gizli görseller vardı. Görselleri gösterseniz de bunlar yüklenmez.',
  showHistory: 'Önceki yazışmayı göster',
  hideHistory: 'Önceki yazışmayı gizle',
  showMore: 'Devamını göster',
  linkQuestion: 'Bağlantı başka bir siteye gidiyor',
  linkWarning: 'Gönderene güvenmiyorsanız açmayın; şifrenizi ve kart bilgilerinizi girmeyin.',
  linkShows: 'İletide görünen',
  linkLeadsTo: 'Açılacak site',
  openAnyway: 'Yine de aç',
  attachments: (count) => `${count} ek`,
  winmail:
    'winmail.dat, Outlook’un ekleri içine koyduğu özel bir pakettir. İndirip Outlook ile açabilir ya da gönderenden iletiyi HTML biçiminde yeniden göndermesini isteyebilirsiniz.',
};
