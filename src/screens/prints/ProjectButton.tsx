import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PressableScale, type PressableScaleProps} from '../../components/PressableScale';
import {useAppContext} from '../../providers/AppContextProvider';
import type {ProjectSelection} from './useProjectSelection';

export interface ProjectItemProps {
  projectId: string;
  pageIds: string[];
  today: Date;
  onShowActions: (projectId: string) => void;
}

interface ProjectButtonProps
  extends PropsWithChildren, Pick<ProjectItemProps, 'projectId' | 'onShowActions'> {
  title: string;
  /** What the screen reader says. */
  label: string;
  isUnreadable: boolean;
  selection?: ProjectSelection | null;
  testID: string;
  style?: StyleProp<ViewStyle>;
  actionsButtonStyle?: StyleProp<ViewStyle>;
}

/**
 * Opens a project in the Editor. A long-press, or the button beside it, shows its actions. With a
 * `selection` it is a check box.
 */
export function ProjectButton({
  projectId,
  title,
  label,
  isUnreadable,
  selection,
  actionsButtonStyle,
  onShowActions,
  children,
  ...pressableProps
}: ProjectButtonProps): ReactNode {
  const navigation = useNavigation();
  const {haptics} = useAppContext().services;

  function showActions(): void {
    haptics.playEffect('impact');
    onShowActions(projectId);
  }

  const modeProps: Partial<PressableScaleProps> = selection
    ? {
        role: 'checkbox',
        'aria-checked': selection.projectIds.includes(projectId),
        onPress: () => selection.toggleProject(projectId),
      }
    : {
        onPress: isUnreadable ? showActions : () => navigation.navigate('Editor', {projectId}),
        onLongPress: showActions,
      };
  return (
    <>
      <PressableScale {...pressableProps} {...modeProps} aria-label={label}>
        {children}
      </PressableScale>
      {!selection && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${title}`}
          iconSize={18}
          color="textSecondary"
          onPress={showActions}
          style={actionsButtonStyle}
        />
      )}
    </>
  );
}
