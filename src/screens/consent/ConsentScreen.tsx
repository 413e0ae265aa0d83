import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {AiEditId} from '../../catalog/aiEditIds';
import {Screen} from '../../components/Screen';

type ConsentScreenProps = StaticScreenProps<{editId: AiEditId; projectIds: string[]} | undefined>;

export function ConsentScreen(_props: ConsentScreenProps): ReactNode {
  return <Screen />;
}
