import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Notice } from '@/ui/notice';
import { connectionStrings } from './strings';

export function NeedsConnection(): ReactNode {
  return <Notice kind="caution" glyph={WifiOff} message={useStrings(connectionStrings).offline} />;
}
