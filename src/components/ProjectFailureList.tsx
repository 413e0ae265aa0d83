import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useProject} from '../hooks/useProject';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';
import {getErrorMessage} from '../text/errorMessages';
import {getProjectTitle} from '../text/projectText';
import {RADIUS, SPACING} from '../theme/layout';
import type {ProjectFailure} from '../workflows/projects/processProjects';
import {AppText} from './AppText';
import {Notice} from './Notice';

const THUMBNAIL_SIZE = 40;

function FailureRow({projectId, error}: ProjectFailure): ReactNode {
  const {palette} = useTheme();
  const {fileStorage} = useAppContext().services;
  const {project} = useProject(projectId);
  return (
    <View accessible style={styles.row}>
      <View style={[styles.thumbnail, {backgroundColor: palette.tileSurface}]}>
        {project && (
          <Image
            source={{uri: fileStorage.getUri(project.thumbnailUri)}}
            style={styles.thumbnail}
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {getProjectTitle(project)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {getErrorMessage(error).title}
        </AppText>
      </View>
    </View>
  );
}

interface ProjectFailureListProps {
  title: string;
  failures: ProjectFailure[];
}

/** Names each project that an action on several left out, with its reason. */
export function ProjectFailureList({title, failures}: ProjectFailureListProps): ReactNode {
  return (
    <Notice tone="error" title={title}>
      <View style={styles.list}>
        {failures.map(failure => (
          <FailureRow key={failure.projectId} {...failure} />
        ))}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1, gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.badge},
  text: {flex: 1},
});
