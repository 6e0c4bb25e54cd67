import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Button, Sheet, ToggleRow } from '@/components/ui';
import { formatTypeCount, SCRIPT_SUPPORT_NOTE } from '@/lib/copy/details';
import { listPersonKeys, setColorByPerson } from '@/lib/drafts/personColors';
import { groupByType, groupByValue } from '@/lib/drafts/visibleDetails';
import type { Draft, Suggestion } from '@/lib/schemas/draft';
import { useAppModel } from '@/lib/stores/context';
import type { EditorActions } from '../editorActions';
import { DecisionButtons, ValueRows } from './ReviewRows';

interface ReviewSheetProps {
  draft: Draft;
  visibleDetails: Suggestion[];
  actions: EditorActions;
  onClose: () => void;
}

export function ReviewSheet({
  draft,
  visibleDetails,
  actions,
  onClose,
}: ReviewSheetProps): ReactNode {
  const { setSelection } = useAppModel().editorStore.getState();

  function showSuggestion({ id }: Suggestion): void {
    onClose();
    setSelection({ kind: 'suggestion', id, shouldReveal: true });
  }

  return (
    <Sheet title="Review" height="75%" onClose={onClose}>
      {visibleDetails.length > 0 ? (
        <Button label="Hide all" onPress={actions.hideAllSuggestions} />
      ) : (
        <AppText role="status" tone="secondary">
          No suggestions are left. Look the image over, and tap anything that
          the scan missed.
        </AppText>
      )}
      {listPersonKeys(draft).length > 0 && (
        <View className="-mx-inset">
          <ToggleRow
            title="Colour by person"
            detail="One Solid colour for each person, so a chat can still be followed."
            isOn={draft.colorByPerson}
            onChange={(isOn) =>
              actions.applyEdit((current) => setColorByPerson(current, isOn))
            }
          />
        </View>
      )}
      {groupByType(visibleDetails).map((ofType) => (
        <View key={ofType[0].type} className="gap-1">
          <View className="min-h-7 flex-row items-center">
            <AppText
              role="heading"
              variant="section"
              tone="heading"
              className="flex-1"
            >
              {formatTypeCount(ofType)}
            </AppText>
            {ofType.length > 1 && (
              <DecisionButtons
                subject={formatTypeCount(ofType)}
                suggestions={ofType}
                actions={actions}
              />
            )}
          </View>
          {groupByValue(ofType).map((occurrences, index) => (
            <ValueRows
              key={occurrences.at(-1)!.id}
              index={index}
              occurrences={occurrences}
              actions={actions}
              onShow={showSuggestion}
            />
          ))}
        </View>
      ))}
      <AppText variant="detail" tone="secondary" className="pt-2">
        {SCRIPT_SUPPORT_NOTE}
      </AppText>
    </Sheet>
  );
}
