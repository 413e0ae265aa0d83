import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';

export function MeScreen(): ReactNode {
  return <Screen />;
}
