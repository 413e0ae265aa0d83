import type {ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import {AESTHETICS} from '../../catalog/aesthetics';
import {AESTHETIC_IDS, type AestheticId} from '../../catalog/aiEditIds';
import {Icon} from '../../components/Icon';
import {Tile} from '../../components/Tile';
import {TileStrip} from '../../components/TileStrip';

const CHOICES = [undefined, ...AESTHETIC_IDS];

export function getAestheticLabel(aestheticId: AestheticId | undefined): string {
  return aestheticId ? AESTHETICS[aestheticId].name : 'No look';
}

interface AestheticStripProps {
  aestheticId: AestheticId | undefined;
  onChange: (aestheticId: AestheticId | undefined) => void;
}

export function AestheticStrip({aestheticId, onChange}: AestheticStripProps): ReactNode {
  return (
    <TileStrip selectedIndex={CHOICES.indexOf(aestheticId)}>
      {CHOICES.map(choice => (
        <Tile
          key={choice ?? 'none'}
          label={getAestheticLabel(choice)}
          isSelected={choice === aestheticId}
          onPress={() => onChange(choice)}
        >
          {choice ? (
            <Image source={AESTHETICS[choice].previewAsset} style={styles.preview} />
          ) : (
            <Icon name="ban-outline" size={26} color="textSecondary" />
          )}
        </Tile>
      ))}
    </TileStrip>
  );
}

const styles = StyleSheet.create({
  preview: {width: '100%', height: '100%'},
});
