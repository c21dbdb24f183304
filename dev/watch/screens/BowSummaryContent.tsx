import { use } from "react";

import type { BowSummary } from "../../../watch/typescript/bowSummary";
import { Column, Row } from "../components/layout";
import { ScreenButton } from "../components/ScreenButton";
import { Caption, Figure, StatusLabel } from "../components/WatchText";
import { formatCount, formatElapsedTime } from "../formatting";
import { WatchContext } from "../WatchContext";
import { watchColors } from "../watchTheme";

export function BowSummaryContent({
  count,
  target,
  durationSec,
  meanHeartRateBpm,
  endReason,
}: BowSummary) {
  const { strings } = use(WatchContext);
  const savedLabel = endReason === "idle" ? strings.savedAfterRest : strings.saved;
  return (
    <Column>
      <Column gap={4}>
        <StatusLabel color={watchColors.bowing}>
          {count >= target ? strings.targetReached : savedLabel}
        </StatusLabel>
        <Figure size={endReason === "limit" ? 62 : 76} maxWidth={146}>
          {formatCount(count)}
        </Figure>
        <Caption>
          {formatElapsedTime(durationSec)}
          {meanHeartRateBpm !== null && ` · ${strings.heartRate(meanHeartRateBpm)}`}
        </Caption>
      </Column>
      {endReason === "limit" ? (
        <Row>
          <ScreenButton button="done" label={strings.done} width={74} />
          <ScreenButton
            button="start"
            label={strings.continueSession}
            accessibilityLabel={strings.continueInNewSession}
            tone="bowing"
            width={92}
          />
        </Row>
      ) : (
        <ScreenButton button="done" label={strings.done} width={108} />
      )}
    </Column>
  );
}
