import Svg, { G, Path } from "react-native-svg";

/** Google's sign-in guidelines ask for the four-colour G, which an icon font cannot draw. */
export function GoogleLogo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-24 -24 48 48">
      <G fill="none" strokeWidth={9.4}>
        <Path stroke="#EA4335" d="M12.8-14.4A19.3 19.3 0 0 0-17.6-7.9" />
        <Path stroke="#FBBC05" d="M-17.6-7.9A19.3 19.3 0 0 0-17.6 7.9" />
        <Path stroke="#34A853" d="M-17.6 7.9A19.3 19.3 0 0 0 12.2 15" />
        <Path stroke="#4285F4" d="M12.2 15A19.3 19.3 0 0 0 19.3 0.4H0" />
      </G>
    </Svg>
  );
}
