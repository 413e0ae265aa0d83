import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {AestheticId} from '../../catalog/aiEditIds';
import {Screen} from '../../components/Screen';

type CameraScreenProps = StaticScreenProps<{aestheticId?: AestheticId}>;

export function CameraScreen(_props: CameraScreenProps): ReactNode {
  return <Screen />;
}
