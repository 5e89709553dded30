import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Picture } from '../../../components/design-system';
import type { ZoomablePictureProps } from './ZoomablePicture';

/** A browser pans by scrolling and pinches by itself. */
export function ZoomablePicture({
  path,
  alt,
  width,
  height,
  zoom,
}: ZoomablePictureProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    frame.current?.scrollTo((width * (zoom - 1)) / 2, (height * (zoom - 1)) / 2);
  }, [width, height, zoom]);
  return (
    <div
      ref={frame}
      role="group"
      aria-label={alt}
      tabIndex={0}
      style={{ width, height, overflow: 'auto' }}
    >
      <Picture
        path={path}
        alt={alt}
        width={width * 2}
        aspectRatio={null}
        eager
        style={{ width: width * zoom, height: height * zoom }}
      />
    </div>
  );
}
