import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/layout';

export function UnbuiltScreen(): ReactElement {
  return <Screen title={useRoute().name} />;
}
