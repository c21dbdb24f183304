import { type ReactNode, use } from "react";
import { View } from "react-native";

import { AppIcon } from "../../../src/components/AppIcon";
import type { BowSessionState } from "../../../watch/typescript/bowSession";
import { BackButton } from "../components/BackButton";
import { Column, Row } from "../components/layout";
import { Question } from "../components/Question";
import { ScreenButton } from "../components/ScreenButton";
import { Caption, Figure, StatusLabel, Title } from "../components/WatchText";
import { formatCount } from "../formatting";
import { WatchContext } from "../WatchContext";
import { watchColors } from "../watchTheme";

const PAUSED_COUNT_WIDTH = 102;

type SessionProps = Pick<BowSessionState, "status" | "count" | "target">;

export function BowSessionContent(props: SessionProps) {
  const { strings } = use(WatchContext);
  switch (props.status) {
    case "waitingForPalms":
      return <WaitingForPalms {...props} />;
    case "counting":
      return <Counting {...props} />;
    case "prompting":
      return <Question figure={formatCount(props.count)} question={strings.prompt} tone="bowing" />;
    case "paused":
    case "recovered":
      return <Paused {...props} />;
  }
}

function WaitingForPalms({ count, target }: SessionProps) {
  const { strings } = use(WatchContext);
  return (
    <>
      <BackButton inset={10} />
      <Column gap={4}>
        <AppIcon name="hands-pray" color={watchColors.bowing} size={68} />
        <Title>{strings.joinPalms}</Title>
        <Caption>{strings.holdUntilTap}</Caption>
        {count > 0 && (
          <StatusLabel color={watchColors.bowing}>
            {strings.countOfTarget(formatCount(count), formatCount(target))}
          </StatusLabel>
        )}
      </Column>
    </>
  );
}

function Counting({ count, target }: SessionProps) {
  const { strings } = use(WatchContext);
  return (
    <Column>
      <Figure size={88} maxWidth={166}>
        {formatCount(count)}
      </Figure>
      {count === target ? (
        <StatusLabel color={watchColors.bowing}>{strings.targetReached}</StatusLabel>
      ) : (
        <Caption>{strings.ofTarget(formatCount(target))}</Caption>
      )}
      <CorrectionRow>
        <ScreenButton button="pause" icon="pause" accessibilityLabel={strings.pause} />
      </CorrectionRow>
    </Column>
  );
}

function Paused({ status, count, target }: SessionProps) {
  const { strings } = use(WatchContext);
  const labels =
    status === "recovered"
      ? { status: strings.recovered, finish: strings.save, resume: strings.continueSession }
      : { status: strings.paused, finish: strings.finish, resume: strings.resume };
  return (
    <Column gap={8}>
      <Column gap={0}>
        <StatusLabel color={watchColors.bowing}>{labels.status}</StatusLabel>
        <CorrectionRow>
          <View style={{ width: PAUSED_COUNT_WIDTH }}>
            <Figure size={60} maxWidth={PAUSED_COUNT_WIDTH}>
              {formatCount(count)}
            </Figure>
          </View>
        </CorrectionRow>
        <Caption>{strings.ofTarget(formatCount(target))}</Caption>
      </Column>
      <Row>
        <ScreenButton button="finish" label={labels.finish} width={78} />
        <ScreenButton button="resume" label={labels.resume} width={92} tone="bowing" />
      </Row>
    </Column>
  );
}

function CorrectionRow({ children }: { children: ReactNode }) {
  const { strings } = use(WatchContext);
  return (
    <Row>
      <ScreenButton button="minus" label="−1" accessibilityLabel={strings.subtractBow} />
      {children}
      <ScreenButton button="plus" label="+1" accessibilityLabel={strings.addBow} />
    </Row>
  );
}
