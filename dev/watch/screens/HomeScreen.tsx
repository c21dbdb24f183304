import { use } from "react";

import { Column } from "../components/layout";
import { ScreenButton } from "../components/ScreenButton";
import { Caption, Figure } from "../components/WatchText";
import { formatCount } from "../formatting";
import { WatchContext } from "../WatchContext";

export function HomeScreen({ todayCount }: { todayCount: number }) {
  const { strings } = use(WatchContext);
  return (
    <Column gap={7}>
      <Column gap={2}>
        <Caption>{strings.today}</Caption>
        <Figure size={52}>{formatCount(todayCount)}</Figure>
      </Column>
      <ScreenButton button="bow" icon="hands-pray" label={strings.bow} tone="bowing" width={172} />
      <ScreenButton
        button="meditate"
        icon="meditation"
        label={strings.meditate}
        tone="meditation"
        width={172}
      />
    </Column>
  );
}
