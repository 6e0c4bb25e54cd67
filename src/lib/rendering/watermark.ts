import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import {
  loadData,
  PaintStyle,
  Skia,
  type SkSurface,
  type SkTypeface,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { runAndDispose } from '@/lib/skia/images';
import { BLACK, WHITE } from '@/theme/swatches';
import { GLYPH_ADVANCE } from '@/theme/tokens';

const WATERMARK_TEXT = 'Blotshot';
const FONT_SIZE_RATIO = 0.03;
const OPACITY = 0.6;

export async function loadWatermarkTypeface(): Promise<SkTypeface> {
  const typeface = await loadData(JetBrainsMono_500Medium, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error('Cannot load the watermark typeface');
  return typeface;
}

/** White letters with a black outline read on both light and dark images. */
export function paintWatermark(surface: SkSurface, typeface: SkTypeface): void {
  'worklet';
  const canvas = surface.getCanvas();
  const fontSize = surface.width() * FONT_SIZE_RATIO;
  const textWidth = WATERMARK_TEXT.length * GLYPH_ADVANCE * fontSize;
  const x = surface.width() - textWidth - fontSize * 0.8;
  const baseline = surface.height() - fontSize * 0.8;
  // The native saveLayer frees a plain-object rectangle before reading it.
  const bounds = Skia.XYWHRect(
    x - fontSize,
    baseline - fontSize * 1.5,
    textWidth + fontSize * 2,
    fontSize * 2.5,
  );
  runAndDispose(Skia.Font(typeface, fontSize), (font) =>
    runAndDispose(Skia.Paint(), (paint) => {
      paint.setAlphaf(OPACITY);
      canvas.saveLayer(paint, bounds);
      paint.setColor(Skia.Color(BLACK));
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeJoin(StrokeJoin.Round);
      paint.setStrokeWidth(fontSize * 0.18);
      canvas.drawText(WATERMARK_TEXT, x, baseline, paint, font);
      paint.setColor(Skia.Color(WHITE));
      paint.setStyle(PaintStyle.Fill);
      canvas.drawText(WATERMARK_TEXT, x, baseline, paint, font);
      canvas.restore();
    }),
  );
}
