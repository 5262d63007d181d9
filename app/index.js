import './src/lib/runtime/polyfills';
import './src/lib/runtime/no-eval';
// A phone runs the background task without drawing a screen, so no route can be what defines it.
import './src/services/alerts/launch';
import 'expo-router/entry';
