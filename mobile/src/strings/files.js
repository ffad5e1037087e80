export const fileText = {
  downloading: (percent) => `İndiriliyor… %${percent}`,
  uploading: (share) => `Yükleniyor %${Math.floor(share * 100)}`,
  save: 'Kaydet veya paylaş',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
  noPreview: 'Bu görsel önizlenemiyor',
  noPreviewHint: 'Kaydedip başka bir uygulamada açabilirsiniz.',
};
