import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Pill, Section } from '@/components/ui';
import type { DevControls } from '../../browser/services';
import { SWITCH_OPTIONS, type SwitchName } from '../../stand-ins/switches';

const SAMPLES = {
  Chat: require('../../samples/chat.png'),
  Bank: require('../../samples/bank.png'),
  Terminal: require('../../samples/terminal.png'),
};

const SAMPLE_IMAGES = Object.entries(SAMPLES).map(([name, asset]) => ({
  name,
  uri: Asset.fromModule(asset).uri,
}));

export function DevPanel({ controls }: { controls: DevControls }): ReactNode {
  const values = useStore(controls.switches);
  return (
    <View
      role="complementary"
      aria-label="Dev panel"
      className="max-h-full w-72"
    >
      <ScrollView>
        <Section title="Samples">
          <View className="flex-row flex-wrap gap-x-2">
            {SAMPLE_IMAGES.map((image) => (
              <Pill
                key={image.name}
                label={image.name}
                onPress={() => controls.shareImages([image])}
              />
            ))}
            <Pill
              label="All three"
              onPress={() => controls.shareImages(SAMPLE_IMAGES)}
            />
          </View>
        </Section>
        <Section title="Stand-ins">
          {(Object.keys(SWITCH_OPTIONS) as SwitchName[]).map((name) => (
            <View key={name} className="flex-row items-center justify-between">
              <AppText variant="detail" tone="secondary">
                {name}
              </AppText>
              <select
                aria-label={name}
                className="w-32 rounded-md bg-surface-raised p-1 font-regular text-detail text-ink-primary"
                value={values[name]}
                onChange={({ target }) =>
                  controls.switches.setState({ [name]: target.value })
                }
              >
                {SWITCH_OPTIONS[name].map((option) => (
                  <option key={option}>{option}</option>
                ))}
              </select>
            </View>
          ))}
          <Pill
            tone="secondary"
            label="Leave for 2 minutes"
            onPress={() => controls.simulateAbsence(120_000)}
          />
        </Section>
      </ScrollView>
    </View>
  );
}
