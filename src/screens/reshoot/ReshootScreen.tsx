import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {type ReactNode, useRef, useState} from 'react';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import logoArtwork from '../../assets/artwork/logo.png';
import {AESTHETIC_IDS} from '../../catalog/aiEditIds';
import {createDefaultChoice} from '../../catalog/aiEdits';
import {AppText} from '../../components/AppText';
import {BalanceChip} from '../../components/BalanceChip';
import {BusyOverlay} from '../../components/BusyOverlay';
import {Button} from '../../components/Button';
import {FadeIn} from '../../components/FadeIn';
import {FilmBanner} from '../../components/FilmBanner';
import {Screen} from '../../components/Screen';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useLibraryImport} from '../../hooks/useLibraryImport';
import {useOpenBatch} from '../../hooks/useOpenBatch';
import {useTabBarLayout} from '../../hooks/useTabBarLayout';
import {useToastOffset} from '../../hooks/useToastOffset';
import {applyEditPreset} from '../../project/applyEditPreset';
import {useAppContext} from '../../providers/AppContextProvider';
import {useTheme} from '../../providers/ThemeProvider';
import type {SavedPreset} from '../../store/savedPresetStore';
import {GRID_GAP, PAGE_MARGIN, SPACING} from '../../theme/layout';
import {changeProject, queueAiEdit} from '../../workflows/projects/editProject';
import {AestheticCard} from './AestheticCard';
import {SavedPresetGrid} from './SavedPresetGrid';
import {SourceSheet, type StartingPoint} from './SourceSheet';

export function ReshootScreen(): ReactNode {
  const navigation = useNavigation();
  const context = useAppContext();
  const {LinearGradient} = context.services;
  const {palette} = useTheme();
  const {reservedHeight} = useTabBarLayout();
  useToastOffset(reservedHeight);
  const isNarrowScreen = useIsNarrowScreen();
  const {pickPhoto, isImporting} = useLibraryImport();
  const openBatch = useOpenBatch();
  const [selection, setSelection] = useState<StartingPoint | null>(null);
  const {aestheticId, savedPreset} = selection ?? {};
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  function openLibrary(): void {
    setSelection(null);
    pickPhoto(projectId => {
      if (savedPreset) {
        changeProject(context, projectId, project => applyEditPreset(project, savedPreset));
      } else if (aestheticId) {
        queueAiEdit(context, projectId, createDefaultChoice(aestheticId));
      }
      navigation.navigate('Editor', {projectId});
    });
  }

  function openCamera(): void {
    setSelection(null);
    navigation.navigate('Camera', {aestheticId, savedPresetId: savedPreset?.id});
  }

  function openPresetBatch({preset, name}: SavedPreset): void {
    setSelection(null);
    openBatch({source: {preset, name, sourceProjectId: null}});
  }

  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, {paddingBottom: reservedHeight}]}
      >
        <View style={styles.header}>
          <Image source={logoArtwork} style={styles.logo} />
          <AppText variant="heading" role="heading" style={styles.fill}>
            Safelight
          </AppText>
          <BalanceChip />
        </View>
        <FilmBanner>
          <View style={styles.fill}>
            <AppText variant={isNarrowScreen ? 'subheading' : 'bannerTitle'} color="overlayText">
              Re-shoot it on film
            </AppText>
            <AppText variant={isNarrowScreen ? 'footnote' : 'caption'} color="overlayTextSecondary">
              Pick a look, then a photo.
            </AppText>
          </View>
          <Button
            label="Free tools"
            icon={isNarrowScreen ? undefined : 'color-wand'}
            variant="overlay"
            isCompact
            onPress={() => setSelection({})}
          />
        </FilmBanner>
        <View role="list" aria-label="Looks" style={styles.grid}>
          {AESTHETIC_IDS.map((id, index) => (
            <FadeIn key={id} role="listitem" staggerIndex={index} style={styles.cell}>
              <AestheticCard aestheticId={id} onPress={() => setSelection({aestheticId: id})} />
            </FadeIn>
          ))}
        </View>
        <SavedPresetGrid onSelect={selected => setSelection({savedPreset: selected})} />
      </ScrollView>
      <LinearGradient
        colors={[`${palette.backgroundBottom}00`, palette.backgroundBottom]}
        locations={[0, 0.45]}
        style={[styles.bottomFade, {height: reservedHeight + SPACING.md}]}
      />
      <SourceSheet
        startingPoint={selection}
        onChooseLibrary={openLibrary}
        onChooseCamera={openCamera}
        onChooseBatch={openPresetBatch}
        onClose={() => setSelection(null)}
      />
      {isImporting && <BusyOverlay label="Opening your photo" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: PAGE_MARGIN},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  logo: {width: 30, height: 30},
  fill: {flex: 1},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: GRID_GAP / 2,
    marginHorizontal: -GRID_GAP / 2,
  },
  bottomFade: {position: 'absolute', left: 0, right: 0, bottom: 0},
  cell: {width: '50%', padding: GRID_GAP / 2},
});
