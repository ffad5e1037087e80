export const privacyText = {
  title: 'Gizlilik',
  promise: 'Reklam yok, izleme yok',
  trackersBlocked: (count) => `${count.toLocaleString('tr')} izleyici engellendi`,
  noTrackers: 'İletilerinizde izleyici bulunmadı',
  trackersHint:
    'İzleyiciler, bir iletiyi ne zaman ve nerede açtığınızı gönderene bildiren gizli görsellerdir. Turna bunları yüklemez.',
  mostFrequent: 'Posta kutunuzda en sık rastlananlar',
  storage: 'Neler saklanır?',
  onServer: 'Kurumunuzun sunucusunda',
  onServerHint:
    'Posta, sohbet, takvim ve kişileriniz kurumunuza ayrılmış alanda durur. Yönetim panelinde ne zaman, hangi tür cihazdan giriş yaptığınız görünür; iletileriniz okunamaz.',
  onDevice: 'Bu cihazda',
  onDeviceHint:
    'Çevrimdışı okuyabilmeniz için son kayıtlarınızın bir kopyası tutulur. Çıkış yaptığınızda silinir.',
  assistant: 'Yapay zekâ nerede çalışır?',
  engines: {
    builtIn: {
      title: 'Turna sunucusunun içinde',
      hint: 'Özetler ve taslaklar kurumunuzun sunucusunda hazırlanır. İletileriniz bunun için başka bir yere gönderilmez.',
    },
    languageModel: {
      title: 'Kurumunuzun seçtiği dil modelinde',
      hint: 'Özet ve taslak hazırlamak için iletilerinizin metni, yalnızca kurumunuzun belirlediği model sunucusuna gönderilir.',
    },
  },
  others: 'Başkaları ne öğrenir?',
  senders: 'Gönderenler',
  sendersHint:
    'Okundu bilgisi gönderilmez. “Görselleri göster” derseniz görselleri sunucunuz getirir: gönderen iletinin açıldığını anlayabilir, ama IP adresinizi ve cihazınızı göremez.',
  sites: 'Açtığınız siteler',
  sitesHint:
    'Bağlantılardaki bilinen izleme kodları silinir. Bir bağlantı göründüğünden başka bir siteye gidiyorsa önce size sorulur.',
  makers: 'Turna’yı geliştirenler',
  makersHint:
    'Hiçbir şey öğrenmez. Uygulamada reklam, kullanım ölçümü ya da hata raporlama yoktur.',
};
