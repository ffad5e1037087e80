import { useState } from 'react';
import { useFileImages } from '../../../api/images';
import { imageStyle } from './standIns';

export const pathOfInline = (image) => `/attachments/${image.id}`;

/** The frame's styles that show the images which came inside the mail. */
export function useInlineImages({ inlineImages }) {
  const queries = useFileImages(inlineImages.map(pathOfInline));
  return Object.fromEntries(
    inlineImages.map(({ id, contentId }, index) => {
      const { data } = queries[index];
      return [id, data ? imageStyle(`[data-cid=${JSON.stringify(contentId)}]`, data) : ''];
    }),
  );
}

function remoteStyle(html, number, uri) {
  const variable = `--image-${number}`;
  const asBackground = html.includes(`var(${variable},`)
    ? `body { ${variable}: url("${uri}"); }`
    : '';
  return imageStyle(`[data-image="${number}"]`, uri) + asBackground;
}

/** A mail's remote images. Nothing is asked for before `show()`, and then only of our own server. */
export function useRemoteImages({ id, path = `/messages/${id}`, bodyHtml, remoteImageCount }) {
  const paths = Array.from({ length: remoteImageCount }, (_, number) => `${path}/images/${number}`);
  const [wanted, setWanted] = useState(false);
  const queries = useFileImages(paths, { enabled: wanted, meta: { transient: true } });
  const failed = queries.filter((query) => query.isError);

  return {
    styles: Object.fromEntries(
      queries.map(({ data }, number) => [
        `image-${number}`,
        data ? remoteStyle(bodyHtml, number, data) : '',
      ]),
    ),
    missing: queries.some((query) => !query.data),
    loading: queries.some((query) => query.isFetching),
    failedCount: failed.length,

    show() {
      setWanted(true);
      failed.forEach((query) => query.refetch());
    },
  };
}
