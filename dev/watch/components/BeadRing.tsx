import type { ReactNode } from "react";

import { BowProgressRing } from "../../../src/components/BowProgressRing";
import { RING_SIZE } from "../watchTheme";

interface BeadRingProps {
  count: number;
  target: number;
  children: ReactNode;
}

export function BeadRing({ count, target, children }: BeadRingProps) {
  return (
    <BowProgressRing size={RING_SIZE} progress={count / target}>
      {children}
    </BowProgressRing>
  );
}
