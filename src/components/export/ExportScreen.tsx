import { type ReactNode, useState } from 'react';
import { AdSlotView } from '@/components/ads/AdSlotView';
import {
  Button,
  Card,
  Dialog,
  Header,
  IconButton,
  Notice,
  Pill,
  ProgressBar,
  Screen,
  ScrollBody,
} from '@/components/ui';
import type { ExportFormat } from '@/lib/drafts/exportFiles';
import { CopyIcon } from '@/lib/icons';
import { navigateBack, openPaywall } from '@/lib/navigation';
import { canExport } from '@/lib/plan/limits';
import type { Draft } from '@/lib/schemas/draft';
import { usePlan } from '@/lib/stores/context';
import { DetailsCheck } from './DetailsCheck';
import { ExportFooter } from './ExportFooter';
import { EnlargedPreview, ExportPreview } from './ExportPreview';
import { FormatChoice } from './FormatChoice';
import { useExport } from './useExport';

function OverLimitScreen({ draft }: { draft: Draft }): ReactNode {
  const { redactionsPerDraft } = usePlan();
  return (
    <Screen
      header={<Header title="Export" onBack={navigateBack} />}
      footer={
        <>
          <Button
            variant="pro"
            label="See Pro"
            onPress={() => openPaywall('export')}
          />
          <Button variant="quiet" label="Remove some" onPress={navigateBack} />
        </>
      }
    >
      <ScrollBody>
        <Notice
          tone="pro"
          title={`This draft has ${draft.redactions.length} redactions`}
          detail={`The free plan exports up to ${redactionsPerDraft}. Remove some in the Editor, or subscribe. Your draft stays as it is.`}
        />
      </ScrollBody>
    </Screen>
  );
}

function AllowedExportScreen({ draft }: { draft: Draft }): ReactNode {
  const [format, setFormat] = useState<ExportFormat>('single');
  const [isEnlarged, setIsEnlarged] = useState(false);
  const session = useExport(draft, format);
  const { rendering, file } = session;

  const deniedDialog = session.isSaveDenied && (
    <Dialog
      title="Blotshot can't add to your photos"
      messages={[
        'Saving needs permission to add photos. Allow it in Settings, or share the image instead.',
      ]}
      closeLabel="Not now"
      onClose={session.dismissDenial}
    >
      <Button label="Share" onPress={session.shareFile} />
      <Button
        variant="quiet"
        label="Open Settings"
        onPress={session.openSettings}
      />
    </Dialog>
  );

  return (
    <Screen
      header={
        <Header
          title="Export"
          onBack={navigateBack}
          actions={
            <IconButton
              icon={CopyIcon}
              label="Copy"
              isDisabled={!file}
              onPress={session.copyFile}
            />
          }
        />
      }
      footer={<ExportFooter session={session} />}
      overlay={
        isEnlarged && file ? (
          <EnlargedPreview file={file} onClose={() => setIsEnlarged(false)} />
        ) : (
          deniedDialog
        )
      }
    >
      <ScrollBody>
        <DetailsCheck draft={draft} />
        <FormatChoice draft={draft} format={format} onChange={setFormat} />
        {rendering.status === 'running' && (
          <Card className="gap-2">
            <ProgressBar
              label="Making the image"
              progress={rendering.progress}
            />
            <Pill
              tone="secondary"
              label="Cancel"
              className="self-center"
              onPress={navigateBack}
            />
          </Card>
        )}
        {rendering.status === 'failed' && (
          <Notice
            tone="danger"
            title="Couldn't export this image"
            detail="Your draft is unchanged. Free up some storage and try again."
          >
            <Pill label="Try again" onPress={session.retryRendering} />
          </Notice>
        )}
        {file && (
          <ExportPreview
            file={file}
            session={session}
            onEnlarge={() => setIsEnlarged(true)}
          />
        )}
      </ScrollBody>
      <AdSlotView />
    </Screen>
  );
}

export function ExportScreen({ draft }: { draft: Draft }): ReactNode {
  const isAllowed = canExport(usePlan(), draft.redactions.length);
  return isAllowed ? (
    <AllowedExportScreen draft={draft} />
  ) : (
    <OverLimitScreen draft={draft} />
  );
}
