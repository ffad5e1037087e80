import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services/context';
import { fontFamilies, fontFiles } from '../../../theme/typography';

const WEIGHTS = { 400: fontFamilies.regular, 600: fontFamilies.semibold };

/** The app's typeface as a style sheet with the fonts inside it, since the frame may load nothing. */
export function useFrameFonts() {
  const { files } = useServices();

  async function fontFace([weight, family]) {
    const uri = await files.readAsset(fontFiles[family]);
    return `@font-face { font-family: Inter; font-weight: ${weight}; src: url("${uri}"); }`;
  }

  const { data = '' } = useQuery({
    queryKey: ['frameFonts'],
    queryFn: async () => (await Promise.all(Object.entries(WEIGHTS).map(fontFace))).join(''),
    staleTime: 'static',
    meta: { transient: true },
  });
  return data;
}
