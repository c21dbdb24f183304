import { use } from "react";

import type { WatchScreen } from "../../../watch/typescript/view";
import { BeadRing } from "../components/BeadRing";
import { Question } from "../components/Question";
import { formatCount, formatElapsedTime } from "../formatting";
import { WatchContext } from "../WatchContext";
import { BowSessionContent } from "./BowSessionContent";
import { BowSetupScreen } from "./BowSetupScreen";
import { BowSummaryContent } from "./BowSummaryContent";
import {
  CalibrationBowsScreen,
  CalibrationFailedScreen,
  CalibrationHoldScreen,
  CalibrationSavedScreen,
} from "./calibrationScreens";
import { HomeScreen } from "./HomeScreen";
import {
  MeditationScreen,
  MeditationSetupScreen,
  MeditationSummaryScreen,
} from "./meditationScreens";

/** A bow session's screens share one `BeadRing` element, so that it animates between them. */
export function AppScreen({ screen }: { screen: WatchScreen }) {
  const { strings } = use(WatchContext);
  switch (screen.name) {
    case "home":
      return <HomeScreen {...screen} />;
    case "bowSetup":
      return <BowSetupScreen {...screen} />;
    case "bowSession":
      return (
        <BeadRing {...screen}>
          <BowSessionContent {...screen} />
        </BeadRing>
      );
    case "promptReview":
      return (
        <BeadRing {...screen}>
          <Question
            figure={formatCount(screen.count)}
            detail={strings.unclearMotions(screen.promptCount)}
            question={strings.promptReview(screen.promptCount)}
            tone="bowing"
          />
        </BeadRing>
      );
    case "bowSummary":
      return (
        <BeadRing {...screen.summary}>
          <BowSummaryContent {...screen.summary} />
        </BeadRing>
      );
    case "calibrationHold":
      return <CalibrationHoldScreen />;
    case "calibrationBows":
      return <CalibrationBowsScreen {...screen} />;
    case "calibrationSaved":
      return <CalibrationSavedScreen />;
    case "calibrationFailed":
      return <CalibrationFailedScreen />;
    case "meditationSetup":
      return <MeditationSetupScreen {...screen} />;
    case "meditation":
      return <MeditationScreen {...screen} />;
    case "meditationEndConfirmation":
      return (
        <Question
          figure={formatElapsedTime(screen.remainingSec)}
          question={strings.endMeditation}
          tone="meditation"
        />
      );
    case "meditationSummary":
      return <MeditationSummaryScreen {...screen} />;
  }
}
