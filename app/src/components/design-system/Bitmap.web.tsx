import { useState, type ReactElement } from 'react';
import type { BitmapProps } from './Bitmap';

export function Bitmap({ uri, alt, fit, eager }: BitmapProps): ReactElement {
  const [brokenUri, setBrokenUri] = useState<string>();
  return (
    <img
      className={`picture ${fit}`}
      loading={eager ? 'eager' : 'lazy'}
      fetchPriority={eager ? 'high' : 'auto'}
      decoding="async"
      draggable={false}
      src={uri}
      alt={alt}
      onError={() => setBrokenUri(uri)}
      style={{ objectFit: fit, opacity: brokenUri === uri ? 0 : 1 }}
    />
  );
}
