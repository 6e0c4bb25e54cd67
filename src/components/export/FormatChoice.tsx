import type { ReactNode } from 'react';
import { Notice, SegmentedSwitch } from '@/components/ui';
import { formatPixelSize } from '@/lib/copy/counts';
import type { ExportFormat } from '@/lib/drafts/exportFiles';
import { getCropRect } from '@/lib/geometry/crop';
import { getExportScale, getPagesAdvice } from '@/lib/rendering/exportSize';
import type { Draft } from '@/lib/schemas/draft';

const FORMAT_OPTIONS = [
  { value: 'single', label: 'One image' },
  { value: 'pages', label: 'Pages' },
] as const;

const PAGES_ADVICE = {
  unavailable: 'Crop it to keep more detail.',
  available: 'Pages keep its full width.',
  recommended: 'Pages are recommended, as they keep the text readable.',
};

interface FormatChoiceProps {
  draft: Draft;
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

/** Shown only for an image that exceeds the export cap. */
export function FormatChoice({
  draft,
  format,
  onChange,
}: FormatChoiceProps): ReactNode {
  const crop = getCropRect(draft);
  if (getExportScale(crop) === 1) return null;
  const advice = getPagesAdvice(draft);
  return (
    <>
      {advice !== 'unavailable' && (
        <SegmentedSwitch
          label="Export as"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={onChange}
        />
      )}
      {format === 'single' && (
        <Notice
          tone="caution"
          title="This image is scaled to fit"
          detail={`Its full size is ${formatPixelSize({ width: crop.w, height: crop.h })}. ${PAGES_ADVICE[advice]}`}
        />
      )}
    </>
  );
}
