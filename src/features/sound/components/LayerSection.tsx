import { ListCard } from "../../../components/ListCard";
import { SectionHeading } from "../../../components/SectionHeading";
import type { LayerKey } from "../../../models/soundMix";
import { LayerRow } from "./LayerRow";

export function LayerSection({
  title,
  layerKeys,
}: {
  title: string;
  layerKeys: readonly LayerKey[];
}) {
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <ListCard>
        {layerKeys.map((layerKey) => (
          <LayerRow key={layerKey} layerKey={layerKey} />
        ))}
      </ListCard>
    </>
  );
}
