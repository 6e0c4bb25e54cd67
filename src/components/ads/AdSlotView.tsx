import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  BAR_FONT_SCALE,
  CONTENT_COLUMN,
  Icon,
  Touchable,
} from '@/components/ui';
import { startAdRotation } from '@/lib/ads/adRotation';
import { ChevronRightIcon } from '@/lib/icons';
import type { AdBanner } from '@/lib/services/ads';
import { useAppModel } from '@/lib/stores/context';

// A tap this soon after the banner arrives was aimed at what it replaced.
const TAP_GUARD_MS = 400;

function Banner({ banner }: { banner: AdBanner }): ReactNode {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className={`${CONTENT_COLUMN} pt-2`}>
      <Touchable
        role="link"
        aria-label={`Ad: ${banner.title}. ${banner.body} ${banner.actionLabel}.`}
        disabled={!acceptsTaps}
        pressedScale={0.99}
        onPress={() => router.navigate(`/${banner.destination}`)}
      >
        <View className="flex-row items-center gap-3 rounded-block bg-surface-panel px-3 py-2">
          <View className="rounded-md bg-tone-pro px-1.5 py-0.5">
            <AppText
              variant="tag"
              tone="onAccent"
              maxFontSizeMultiplier={BAR_FONT_SCALE}
            >
              Ad
            </AppText>
          </View>
          <View className="flex-1">
            <AppText
              variant="control"
              tone="pro"
              maxFontSizeMultiplier={BAR_FONT_SCALE}
            >
              {banner.title}
            </AppText>
            <AppText
              variant="detail"
              tone="secondary"
              maxFontSizeMultiplier={BAR_FONT_SCALE}
            >
              {banner.body}
            </AppText>
          </View>
          <Icon icon={ChevronRightIcon} size={20} tone="ornament" />
        </View>
      </Touchable>
    </View>
  );
}

function RotatingBanner(): ReactNode {
  const { services } = useAppModel();
  const [banner, setBanner] = useState<AdBanner | null>(null);
  useFocusEffect(
    useCallback(
      () => startAdRotation(services.createAdSlot, setBanner),
      [services],
    ),
  );
  return banner && <Banner banner={banner} />;
}

/**
 * Goes between a screen's scrolling body and its pinned footer, where its
 * arrival shortens the body and moves no button.
 */
export function AdSlotView(): ReactNode {
  const isShown = useStore(
    useAppModel().planStore,
    (state) => state.plan.hasAds && state.hasRefreshed,
  );
  return isShown && <RotatingBanner />;
}
