/** A picture that fills its parent. */
export type PictureProps = {
  uri: string;
  label: string;
  fit: 'cover' | 'contain';
  onLoad?: (size: { width: number; height: number }) => void;
};
