import { MAX_MEDITATION_MIN } from "@hapjang/contracts/limits";
import { use } from "react";

import { AppIcon, type IconName } from "../../../src/components/AppIcon";
import type { WatchScreen } from "../../../watch/typescript/view";
import { ArcRing } from "../components/ArcRing";
import { BackButton } from "../components/BackButton";
import { Column, Footer, Row } from "../components/layout";
import { ScreenButton } from "../components/ScreenButton";
import { Caption, Figure, StatusLabel } from "../components/WatchText";
import { formatElapsedTime } from "../formatting";
import { WatchContext } from "../WatchContext";
import { RING_SIZE, watchColors } from "../watchTheme";

type ScreenProps<Name> = Extract<WatchScreen, { name: Name }>;

export function MeditationSetupScreen({ plannedMin }: ScreenProps<"meditationSetup">) {
  const { strings } = use(WatchContext);
  return (
    <ArcRing size={RING_SIZE} progress={plannedMin / MAX_MEDITATION_MIN} tone="meditation">
      <Column>
        <Column gap={2}>
          <Caption>{strings.meditate}</Caption>
          <Figure size={76}>{String(plannedMin)}</Figure>
          <Caption>{strings.minuteUnit(plannedMin)}</Caption>
        </Column>
        <ScreenButton button="start" label={strings.start} tone="meditation" width={128} />
      </Column>
      <BackButton />
    </ArcRing>
  );
}

export function MeditationScreen({
  remainingSec,
  isSoundMissing,
  volume,
}: ScreenProps<"meditation">) {
  const { strings } = use(WatchContext);
  const remainingTime = formatElapsedTime(remainingSec);
  return (
    <>
      <Figure size={72} accessibilityLabel={strings.remaining(remainingTime)}>
        {remainingTime}
      </Figure>
      {isSoundMissing && <SoundStatus icon="volume-off" label={strings.noSound} />}
      {!isSoundMissing && volume !== null && (
        <SoundStatus
          icon={volume === 0 ? "volume-mute" : "volume-high"}
          label={strings.volume(volume)}
        />
      )}
      <Footer>
        <ScreenButton button="finish" label={strings.end} tone="muted" width={96} />
      </Footer>
    </>
  );
}

export function MeditationSummaryScreen({
  actualSec,
  completed,
}: ScreenProps<"meditationSummary">) {
  const { strings } = use(WatchContext);
  return (
    <ArcRing
      size={RING_SIZE}
      progress={completed ? 1 : actualSec / 60 / MAX_MEDITATION_MIN}
      tone="meditation"
    >
      <Column>
        <Column gap={4}>
          <StatusLabel color={watchColors.meditation}>
            {completed ? strings.meditationComplete : strings.saved}
          </StatusLabel>
          <Figure size={66}>{formatElapsedTime(actualSec)}</Figure>
          <Caption>{strings.timeSat}</Caption>
        </Column>
        <ScreenButton button="done" label={strings.done} width={108} />
      </Column>
    </ArcRing>
  );
}

function SoundStatus({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Footer inset={76}>
      <Row gap={4}>
        <AppIcon name={icon} color={watchColors.secondaryText} size={17} />
        <Caption>{label}</Caption>
      </Row>
    </Footer>
  );
}
