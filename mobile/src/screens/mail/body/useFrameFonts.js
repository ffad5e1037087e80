import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services/context';
import { fontFamilies, fontFiles } from '../../../theme/typography';

const WEIGHTS = { 400: fontFamilies.regular, 600: fontFamilies.semibold };
const NONE = [];

/** The app's typeface as `{ family, weight, uri }`, each with a data address, since the frame may load nothing. */
export function useFrameFonts() {
  const { files } = useServices();

  async function fontFace([weight, family]) {
    return { family: 'Inter', weight, uri: await files.readAsset(fontFiles[family]) };
  }

  const { data = NONE } = useQuery({
    queryKey: ['frameFonts'],
    queryFn: () => Promise.all(Object.entries(WEIGHTS).map(fontFace)),
    staleTime: 'static',
    meta: { transient: true },
  });
  return data;
}
