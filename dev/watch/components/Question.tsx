import { use } from "react";

import { WatchContext } from "../WatchContext";
import { Column, Row } from "./layout";
import { ScreenButton } from "./ScreenButton";
import { Caption, Figure, Title } from "./WatchText";

interface QuestionProps {
  figure: string;
  detail?: string;
  question: string;
  tone: "bowing" | "meditation";
}

export function Question({ figure, detail, question, tone }: QuestionProps) {
  const { strings } = use(WatchContext);
  return (
    <Column gap={14}>
      <Column gap={4}>
        <Figure size={50}>{figure}</Figure>
        {detail && <Caption>{detail}</Caption>}
        <Title>{question}</Title>
      </Column>
      <Row>
        <ScreenButton button="no" label={strings.no} width={80} />
        <ScreenButton button="yes" label={strings.yes} width={80} tone={tone} />
      </Row>
    </Column>
  );
}
