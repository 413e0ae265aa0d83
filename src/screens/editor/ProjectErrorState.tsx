import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';

interface ProjectErrorStateProps {
  error: unknown;
}

export function ProjectErrorState({error}: ProjectErrorStateProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ErrorState error={error}>
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </ErrorState>
  );
}
