import type { ReactNode } from 'react';
import type { PictureProps } from './picture-props';

/** A browser caches and decodes by itself. A picture that fails to load leaves what lies under it. */
export function Picture({ uri, label, fit, onLoad }: PictureProps): ReactNode {
  return (
    <img
      key={uri}
      src={uri}
      alt={label}
      decoding="async"
      className="absolute inset-0 size-full text-transparent"
      style={{ objectFit: fit }}
      onLoad={({ currentTarget: image }) =>
        onLoad?.({ width: image.naturalWidth, height: image.naturalHeight })
      }
      onError={({ currentTarget: image }) => (image.hidden = true)}
    />
  );
}
