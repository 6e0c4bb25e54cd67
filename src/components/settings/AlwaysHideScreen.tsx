import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  Header,
  IconButton,
  Row,
  Screen,
  ScrollBody,
  TextField,
} from '@/components/ui';
import { SCRIPT_SUPPORT_NOTE } from '@/lib/copy/details';
import { EyeOffIcon, XIcon } from '@/lib/icons';
import { navigateBack } from '@/lib/navigation';
import { useAppModel, useSettings } from '@/lib/stores/context';
import { saveSetting } from './saveSetting';

export function AlwaysHideScreen(): ReactNode {
  const { updateSettings } = useAppModel().settingsStore.getState();
  const { alwaysHide } = useSettings();
  const [input, setInput] = useState('');
  const phrase = input.trim();
  const isListed = alwaysHide.some(
    (listed) => listed.toLowerCase() === phrase.toLowerCase(),
  );
  const canAdd = phrase !== '' && !isListed;

  async function addPhrase(): Promise<void> {
    if (!canAdd) return;
    await updateSettings({ alwaysHide: [phrase, ...alwaysHide] });
    setInput('');
  }

  function removePhrase(removed: string): Promise<void> {
    return updateSettings({
      alwaysHide: alwaysHide.filter((listed) => listed !== removed),
    });
  }

  return (
    <Screen header={<Header title="Always hide" onBack={navigateBack} />}>
      <ScrollBody>
        <TextField
          label="Word or phrase"
          value={input}
          error={isListed ? 'That is already on the list.' : undefined}
          returnKeyType="done"
          onChangeText={setInput}
          onSubmitEditing={() => saveSetting(addPhrase())}
        />
        <Button
          label="Add"
          isDisabled={!canAdd}
          onPress={() => saveSetting(addPhrase())}
        />
        <AppText variant="detail" tone="secondary">
          {SCRIPT_SUPPORT_NOTE}
        </AppText>
        {alwaysHide.length === 0 && (
          <EmptyState
            icon={EyeOffIcon}
            title="No words yet"
            message="Add a nickname, an employer or a street, and every scan suggests it."
          />
        )}
        {alwaysHide.map((listed) => (
          <Row key={listed} title={listed}>
            <View className="-m-3">
              <IconButton
                icon={XIcon}
                label={`Remove ${listed}`}
                onPress={() => saveSetting(removePhrase(listed))}
              />
            </View>
          </Row>
        ))}
      </ScrollBody>
    </Screen>
  );
}
