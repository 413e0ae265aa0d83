import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {AiEditId} from '../../catalog/aiEditIds';
import {Screen} from '../../components/Screen';

type CreditStoreScreenProps = StaticScreenProps<{editId: AiEditId; photoCount: number} | undefined>;

export function CreditStoreScreen(_props: CreditStoreScreenProps): ReactNode {
  return <Screen />;
}
