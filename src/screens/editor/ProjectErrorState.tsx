import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {IconBadge} from '../../components/IconBadge';
import {StateMessage} from '../../components/StateMessage';

function GoBackButton(): ReactNode {
  const navigation = useNavigation();
  return <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />;
}

interface ProjectErrorStateProps {
  error: unknown;
}

export function ProjectErrorState({error}: ProjectErrorStateProps): ReactNode {
  return (
    <ErrorState error={error}>
      <GoBackButton />
    </ErrorState>
  );
}

export function ProjectDeletedState(): ReactNode {
  return (
    <StateMessage
      artwork={<IconBadge icon="trash" isLarge />}
      title="This print was deleted"
      detail="Your gallery is unchanged."
    >
      <GoBackButton />
    </StateMessage>
  );
}
