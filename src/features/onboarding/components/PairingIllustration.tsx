import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { DawnCard } from "../../../components/DawnCard";
import { dawnColors } from "../../../theme/colors";
import { palette } from "../palette";

const BEAD_COUNT = 27;

function BeadRing({ radius, color }: { radius: number; color: string }) {
  const beadSpacing = (2 * Math.PI * radius) / BEAD_COUNT;
  return (
    <>
      <Circle
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={beadSpacing * 0.7}
        strokeLinecap="round"
        strokeDasharray={[0.01, beadSpacing - 0.01]}
        transform="rotate(90)"
      />
      <Circle cy={radius} r={beadSpacing * 0.65} fill={color} />
    </>
  );
}

export function PairingIllustration({ isPaired }: { isPaired: boolean }) {
  const linkColor = isPaired ? dawnColors.gold : palette.fold;
  return (
    <DawnCard ridgeHeight={56} groundHeight={12} style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-140 -80 280 166">
          <G transform="translate(-68 0)">
            <Rect
              x={-32}
              y={-62}
              width={64}
              height={124}
              rx={12}
              fill={palette.watchCase}
              stroke={palette.jacket}
              strokeWidth={2.5}
            />
            <Path
              d="M-6 -54H6M-10 55H10"
              stroke={palette.fold}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
            <BeadRing radius={20} color={dawnColors.gold} />
          </G>
          <Path
            d="M-24 0H34"
            stroke={linkColor}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="0.01 7"
          />
          {isPaired && (
            <>
              <Circle cx={4} r={12} fill={dawnColors.gold} />
              <Path
                d="M-1.5 0.5L2.5 4.5L9.5 -4"
                fill="none"
                stroke={dawnColors.onGold}
                strokeWidth={2.4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </>
          )}
          <G transform="translate(72 0)">
            <Path
              d="M-16 -20L-12 -47Q-11.5 -51 -8 -51H8Q11.5 -51 12 -47L16 -20V20L12 47Q11.5 51 8 51H-8Q-11.5 51 -12 47L-16 20Z"
              fill={palette.trousers}
            />
            <Rect x={27} y={-5} width={6} height={10} rx={2} fill={palette.jacket} />
            <Circle r={28} fill={palette.watchCase} stroke={palette.jacket} strokeWidth={2.5} />
            <BeadRing radius={18} color={linkColor} />
          </G>
        </Svg>
      </View>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 132 },
});
