import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import {
  AppText,
  ConfirmDialog,
  Header,
  LinkRow,
  reportFailure,
  Row,
  Screen,
  ScrollBody,
  Section,
  SegmentedSwitch,
  showToast,
  ToggleRow,
} from '@/components/ui';
import { formatCount, formatList } from '@/lib/copy/counts';
import { STYLE_OPTIONS } from '@/lib/copy/details';
import { navigateBack } from '@/lib/navigation';
import { useAppModel, useSettings } from '@/lib/stores/context';
import { LockRow } from './LockRow';
import { saveSetting } from './saveSetting';
import { SubscriptionSection } from './SubscriptionSection';

function AnalyticsRow(): ReactNode {
  const { counts, setOptOut } = useStore(useAppModel().analyticsStore);
  const { analyticsOptOut } = useSettings();
  const summary = formatList([
    formatCount(counts.imports, 'import'),
    formatCount(counts.scans, 'scan'),
    formatCount(counts.exports, 'export'),
  ]);
  return (
    <ToggleRow
      title="Opt out of analytics"
      detail={
        analyticsOptOut
          ? 'Nothing is counted.'
          : `Counted on this device only: ${summary}.`
      }
      isOn={analyticsOptOut}
      onChange={(isOn) => saveSetting(setOptOut(isOn))}
    />
  );
}

function ClearDraftsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { draftsStore } = useAppModel();

  async function clearDrafts(): Promise<void> {
    await draftsStore.getState().deleteAllDrafts();
    showToast('done', 'All drafts are cleared.');
  }

  return (
    <ConfirmDialog
      question="Clear all drafts?"
      consequence="Every draft and its private copies are removed for good. Your originals and saved images stay as they are."
      confirmLabel="Clear all drafts"
      onConfirm={() =>
        reportFailure(clearDrafts(), "Couldn't clear every draft. Try again.")
      }
      onClose={onClose}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { updateSettings } = useAppModel().settingsStore.getState();
  const settings = useSettings();
  const [isClearing, setIsClearing] = useState(false);
  return (
    <Screen
      header={<Header title="Settings" onBack={navigateBack} />}
      overlay={
        isClearing && <ClearDraftsDialog onClose={() => setIsClearing(false)} />
      }
    >
      <ScrollBody>
        <Section title="Default redaction style">
          <SegmentedSwitch
            label="Default redaction style"
            options={STYLE_OPTIONS}
            value={settings.defaultStyle}
            onChange={(defaultStyle) =>
              saveSetting(updateSettings({ defaultStyle }))
            }
          />
        </Section>
        <Section title="Your data">
          <LockRow />
          <LinkRow
            title="Always hide"
            detail="Words that every scan suggests."
            onPress={() => router.navigate('/always-hide')}
          />
          <AnalyticsRow />
          <LinkRow
            title="Clear all drafts"
            onPress={() => setIsClearing(true)}
          />
        </Section>
        <SubscriptionSection />
        <Section title="About">
          <Row title="Version">
            <AppText variant="value" tone="readout">
              {Constants.expoConfig?.version}
            </AppText>
          </Row>
          <LinkRow
            title="Privacy"
            onPress={() => router.navigate('/privacy')}
          />
          <LinkRow title="Terms" onPress={() => router.navigate('/terms')} />
          <LinkRow
            title="Licences"
            onPress={() => router.navigate('/licences')}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
