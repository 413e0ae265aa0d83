import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {AiEditId} from '../../catalog/aiEditIds';
import {Screen} from '../../components/Screen';

type EditorScreenProps = StaticScreenProps<{projectId: string; queuedEditId?: AiEditId}>;

export function EditorScreen(_props: EditorScreenProps): ReactNode {
  return <Screen />;
}
