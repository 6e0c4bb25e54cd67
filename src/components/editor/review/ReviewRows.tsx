import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Pill, Touchable } from '@/components/ui';
import { getTypeLabel } from '@/lib/copy/details';
import { XIcon } from '@/lib/icons';
import type { Suggestion } from '@/lib/schemas/draft';
import type { EditorActions } from '../editorActions';

interface DecisionProps {
  /** Names `suggestions` to a screen reader. */
  subject: string;
  suggestions: Suggestion[];
  actions: EditorActions;
}

export function DecisionButtons({
  subject,
  suggestions,
  actions,
}: DecisionProps): ReactNode {
  return (
    <>
      <Pill
        label={suggestions.length > 1 ? `Hide ${suggestions.length}` : 'Hide'}
        accessibilityLabel={`Hide ${subject}`}
        onPress={() => actions.hideSuggestions(suggestions)}
      />
      <IconButton
        icon={XIcon}
        tone="secondary"
        label={`Dismiss ${subject}`}
        onPress={() => actions.dismissSuggestions(suggestions)}
      />
    </>
  );
}

interface DecisionRowProps extends DecisionProps {
  text: string;
  isExpanded?: boolean;
  onPress: () => void;
}

function DecisionRow({
  text,
  isExpanded,
  onPress,
  ...decisionProps
}: DecisionRowProps): ReactNode {
  const count = decisionProps.suggestions.length;
  return (
    <View className="flex-row items-center py-0.5 pl-3">
      <Touchable
        aria-label={`Show ${decisionProps.subject}`}
        aria-expanded={isExpanded}
        className="flex-1 pr-2"
        pressedScale={0.99}
        onPress={onPress}
      >
        <AppText variant="compact" tone="readout" numberOfLines={2}>
          {text}
        </AppText>
        {count > 1 && (
          <AppText
            variant="tag"
            tone="secondary"
          >{`${count} times · tap to list`}</AppText>
        )}
      </Touchable>
      <DecisionButtons {...decisionProps} />
    </View>
  );
}

interface ValueRowsProps {
  /** Numbers a value that has no text, such as a face. */
  index: number;
  occurrences: Suggestion[];
  actions: EditorActions;
  onShow: (suggestion: Suggestion) => void;
}

/** One value, which expands into a row for each of its occurrences. */
export function ValueRows({
  index,
  occurrences,
  actions,
  onShow,
}: ValueRowsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [first] = occurrences;
  const value = first.text ?? `${getTypeLabel(first.type)} ${index + 1}`;
  const count = occurrences.length;
  const isRepeated = count > 1;
  return (
    <View className="rounded-block bg-surface-page">
      <DecisionRow
        text={value}
        subject={isRepeated ? `${count} occurrences of ${value}` : value}
        suggestions={occurrences}
        actions={actions}
        isExpanded={isRepeated ? isExpanded : undefined}
        onPress={() =>
          isRepeated ? setIsExpanded(!isExpanded) : onShow(first)
        }
      />
      {isRepeated &&
        isExpanded &&
        occurrences.map((occurrence, occurrenceIndex) => (
          <View
            key={occurrence.id}
            className="ml-3 border-t border-surface-raised"
          >
            <DecisionRow
              text={`Show ${occurrenceIndex + 1} of ${count}`}
              subject={`${occurrenceIndex + 1} of ${count}: ${value}`}
              suggestions={[occurrence]}
              actions={actions}
              onPress={() => onShow(occurrence)}
            />
          </View>
        ))}
    </View>
  );
}
