export const fileText = {
  downloading: (percent) => `İndiriliyor… %${percent}`,
  save: 'Kaydet veya paylaş',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
  noPreview: 'Bu görsel önizlenemiyor',
  noPreviewHint: 'Kaydedip başka bir uygulamada açabilirsiniz.',
};
