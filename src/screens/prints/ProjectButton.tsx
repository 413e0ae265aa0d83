import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PressableScale} from '../../components/PressableScale';
import {useAppContext} from '../../providers/AppContextProvider';

export interface ProjectItemProps {
  projectId: string;
  pageIds: string[];
  onShowActions: (projectId: string) => void;
}

interface ProjectButtonProps extends PropsWithChildren, Omit<ProjectItemProps, 'pageIds'> {
  title: string;
  detail: string;
  isUnreadable: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
  actionsButtonStyle?: StyleProp<ViewStyle>;
}

/** Opens a project in the Editor. A long-press, or the button beside it, shows its actions. */
export function ProjectButton({
  projectId,
  title,
  detail,
  isUnreadable,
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

  return (
    <>
      <PressableScale
        {...pressableProps}
        aria-label={`${title}. ${detail}`}
        onPress={isUnreadable ? showActions : () => navigation.navigate('Editor', {projectId})}
        onLongPress={showActions}
      >
        {children}
      </PressableScale>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${title}`}
        iconSize={18}
        color="textSecondary"
        onPress={showActions}
        style={actionsButtonStyle}
      />
    </>
  );
}
