import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';

export function PrintsScreen(): ReactNode {
  return <Screen />;
}
