import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia binds to CanvasKit when first imported, so CanvasKit loads before the app.
void LoadSkiaWeb({ locateFile: (name) => `/${name}` })
  .then(() => import('./main'))
  .then(({ startApp }) => startApp());
