import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { drawToImage, encodePng, runAndDispose } from '@/lib/skia/images';

function loadTypeface(packagePath) {
  const bytes = readFileSync(`node_modules/@expo-google-fonts/${packagePath}`);
  return Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(new Uint8Array(bytes)),
  );
}

export const typefaces = {
  regular: loadTypeface('roboto/400Regular/Roboto_400Regular.ttf'),
  bold: loadTypeface('inter/700Bold/Inter_700Bold.ttf'),
};

export function createPng(width, height, draw) {
  return runAndDispose(drawToImage({ width, height }, draw), encodePng);
}

export function createFlatPng(width, height, color) {
  return createPng(width, height, (canvas) => canvas.clear(Skia.Color(color)));
}

export function drawText(
  canvas,
  text,
  { x, y, size, color, typeface = typefaces.regular },
) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawText(text, x, y, paint, Skia.Font(typeface, size));
}

/** Fills the canvas with coloured fractal noise, which varies like a photo. */
export function drawPhoto(canvas, seed = 1) {
  const paint = Skia.Paint();
  paint.setShader(Skia.Shader.MakeFractalNoise(0.006, 0.006, 4, seed, 0, 0));
  canvas.clear(Skia.Color('#405030'));
  for (let pass = 0; pass < 3; pass++) canvas.drawPaint(paint);
}
