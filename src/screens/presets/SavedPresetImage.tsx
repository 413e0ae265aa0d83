import type {ReactNode} from 'react';
import {ThumbnailImage} from '../../components/ThumbnailImage';
import type {Size} from '../../project/geometry';
import {useAppContext} from '../../providers/AppContextProvider';
import type {SavedPreset} from '../../store/savedPresetStore';
import {RADIUS, SPACING} from '../../theme/layout';

interface SavedPresetImageProps {
  savedPreset: SavedPreset;
  size: Size;
}

/** A preset with a border shows whole. One without fills the tile. */
export function SavedPresetImage({savedPreset, size}: SavedPresetImageProps): ReactNode {
  const {fileStorage} = useAppContext().services;
  const {preset, thumbnailPath, thumbnailSize} = savedPreset;
  return (
    <ThumbnailImage
      thumbnail={{status: 'ready', uri: fileStorage.getUri(thumbnailPath), size: thumbnailSize}}
      size={size}
      borderRadius={RADIUS.card}
      padding={preset.frame.borderId === 'none' ? undefined : SPACING.md}
    />
  );
}
