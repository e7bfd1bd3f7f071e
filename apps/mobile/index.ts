import './src/platform/plural-rules';
import 'expo-router/entry';
