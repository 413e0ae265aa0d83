import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ErrorState} from '../../components/ErrorState';
import {useWorkflow} from '../../hooks/useWorkflow';
import {deleteProject} from '../../workflows/deleteProject';

interface ProjectErrorStateProps {
  projectId: string;
  error: unknown;
}

export function ProjectErrorState({projectId, error}: ProjectErrorStateProps): ReactNode {
  const navigation = useNavigation();
  const deletion = useWorkflow(deleteProject);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ErrorState error={error}>
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      <Button label="Delete this print" variant="text" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="trash"
        title="Delete this print?"
        message="Its edits are removed for good. Your gallery is not touched."
        confirmLabel="Delete print"
        cancelLabel="Keep it"
        isBusy={deletion.isPending}
        onConfirm={() => {
          deletion.mutate(projectId);
          navigation.goBack();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </ErrorState>
  );
}
