import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import {
  keptThumbnail,
  requestThumbnail,
  thumbnailKey,
} from '@/actions/files/thumbnails';
import { Glyph } from '@/components/layout/Glyph';
import { useFileRecord } from '@/stores/files.store';

interface FrameThumbnailProps {
  fileId: string;
  /** The side of the square, in points. */
  size?: number;
}

/** Decoration for a row, which names the file itself. */
export const FrameThumbnail = ({
  fileId,
  size = 44,
}: FrameThumbnailProps): ReactNode => {
  const record = useFileRecord(fileId);
  const key = record?.accessState === 'ok' ? thumbnailKey(record) : null;
  // A list recycles its rows, so a picture counts only for the key it was made for.
  const [made, setMade] = useState<{ key: string; uri: string | null }>();
  useEffect(() => {
    if (key) return requestThumbnail(fileId, (uri) => setMade({ key, uri }));
  }, [fileId, key]);

  const uri = key && (made?.key === key ? made.uri : keptThumbnail(key));
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-md bg-black"
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Image
          key={key}
          testID="thumbnail"
          source={{ uri }}
          fadeDuration={0}
          style={{ width: size, height: size }}
        />
      ) : (
        uri === null && (
          <Glyph name="image-off-outline" size={size / 2} tone="dim" />
        )
      )}
    </View>
  );
};
