import './src/platform/plural-rules';
import 'expo-router/entry';
import { openDiaryEarly } from './src/state/session/open-early';

openDiaryEarly().catch(() => undefined);
