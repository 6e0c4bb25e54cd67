import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Icon, IconButton } from '@/components/ui';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  GripVerticalIcon,
  TrashIcon,
} from '@/lib/icons';
import type { SourceImage } from '@/lib/schemas/draft';
import { moveInOrder } from '@/lib/stitching/layoutEdits';
import { useAppModel } from '@/lib/stores/context';

interface ShotRowProps {
  source: SourceImage;
  name: string;
  order: string[];
  isDragged: boolean;
  onDragStart: () => void;
  onReorder: (order: string[]) => void;
  onRemove: () => void;
}

export function ShotRow({
  source,
  name,
  order,
  isDragged,
  onDragStart,
  onReorder,
  onRemove,
}: ShotRowProps): ReactNode {
  const { draftFiles } = useAppModel().services;
  const index = order.indexOf(source.assetId);
  return (
    <View
      className={`flex-row items-center rounded-block ${isDragged ? 'bg-surface-control' : 'bg-surface-panel'}`}
    >
      {/* Screen readers reorder with the arrow buttons instead. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`${name} handle`}
        className="h-16 w-touchTarget items-center justify-center web:touch-none"
        onPressIn={onDragStart}
      >
        <Icon icon={GripVerticalIcon} size={20} tone="secondary" />
      </Pressable>
      <Image
        source={{ uri: draftFiles.getUri(source.tiles[0].path) }}
        accessibilityLabel={`${name} thumbnail`}
        cachePolicy="memory"
        style={{ width: 36, height: 52, borderRadius: 4 }}
      />
      <AppText variant="compact" className="flex-1 pl-3">
        {name}
      </AppText>
      <IconButton
        icon={ArrowUpIcon}
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => onReorder(moveInOrder(order, index, index - 1))}
      />
      <IconButton
        icon={ArrowDownIcon}
        label={`Move ${name} down`}
        isDisabled={index === order.length - 1}
        onPress={() => onReorder(moveInOrder(order, index, index + 1))}
      />
      <IconButton
        icon={TrashIcon}
        label={`Remove ${name}`}
        isDisabled={order.length === 1}
        onPress={onRemove}
      />
    </View>
  );
}
