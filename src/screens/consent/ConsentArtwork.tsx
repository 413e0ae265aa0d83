import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import glowArtwork from '../../assets/artwork/glow.jpg';
import type {AiEditChoice} from '../../catalog/aiEdits';
import {Icon} from '../../components/Icon';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import type {AiEditSubject} from '../../project/aiInput';
import {fitRect, scaleSize} from '../../project/geometry';
import {useAppContext} from '../../providers/AppContextProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';
import {type PreviewImage, renderAiInputPreview} from '../../workflows/images/renderPreviews';

const PHOTO_BOUNDS = {width: 136, height: 120};
const PLACEHOLDER_SHAPE = {width: 1, height: 1};
const DOT_COUNT = 6;

function PhotoCard({image}: {image?: PreviewImage}): ReactNode {
  const bounds = scaleSize(PHOTO_BOUNDS, useIsShortScreen() ? 0.55 : 1);
  const {width, height} = fitRect(image ?? PLACEHOLDER_SHAPE, bounds);
  return (
    <View style={styles.photoCard}>
      {image ? (
        <Image
          accessible
          aria-label="The photo that is sent"
          source={{uri: image.uri}}
          style={{width, height}}
        />
      ) : (
        <Image source={glowArtwork} style={{width, height}} />
      )}
    </View>
  );
}

function AiInputCard({projectId, edit}: {projectId: string; edit: AiEditChoice}): ReactNode {
  const context = useAppContext();
  const {data: image} = useQuery({
    queryKey: ['aiInput', projectId, edit],
    queryFn: () =>
      context.enqueueImageTask(async () =>
        renderAiInputPreview(context, await context.stores.projects.getProject(projectId), edit),
      ),
    staleTime: 'static',
    gcTime: 0,
  });
  return <PhotoCard image={image} />;
}

interface ConsentArtworkProps {
  subject: AiEditSubject | undefined;
}

/** Shows each image that would be sent, whole, on its way to the AI. */
export function ConsentArtwork({subject}: ConsentArtworkProps): ReactNode {
  const {palette} = useTheme();
  return (
    <View style={styles.artwork}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        style={styles.photos}
        contentContainerStyle={styles.photosContent}
      >
        {subject?.projectIds.map(projectId => (
          <AiInputCard key={projectId} projectId={projectId} edit={subject.edit} />
        )) ?? <PhotoCard />}
      </ScrollView>
      {Array.from({length: DOT_COUNT}, (_value, index) => (
        <View key={index} style={[styles.dot, {backgroundColor: palette.accent}]} />
      ))}
      <View style={styles.processor}>
        <Icon name="sparkles" size={34} color="overlayCreditIcon" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -SPACING.lg,
  },
  photos: {flexGrow: 0},
  photosContent: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
    paddingHorizontal: SPACING.xl,
  },
  photoCard: {
    padding: SPACING.sm,
    paddingBottom: 28,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: `0 4px 12px ${FIXED_COLORS.shadow}`,
    transform: [{rotate: '-4deg'}],
  },
  dot: {width: 3, height: 3, marginRight: 4, borderRadius: RADIUS.pill},
  processor: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.banner,
    backgroundColor: FIXED_COLORS.filmBase,
  },
});
