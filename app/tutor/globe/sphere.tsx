import { type ReactElement, type ReactNode, useId } from "react";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { PALETTE } from "@/constants/theme";

import { GLOBE_RADIUS, VIEW_BOX_SIZE } from "./globe-paths";

const LAND_COLOR = "#A5A6FA";
const DEEP_OCEAN_COLOR = "#2A238C";
const SHADOW_COLOR = "#0B0930";
const ATMOSPHERE_RADII = [GLOBE_RADIUS + 10, GLOBE_RADIUS + 20];
const VIEW_BOX = `${-VIEW_BOX_SIZE / 2} ${-VIEW_BOX_SIZE / 2} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

export function Atmosphere(): ReactElement {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      {ATMOSPHERE_RADII.map((radius) => (
        <Circle key={radius} r={radius} fill={LAND_COLOR} fillOpacity={0.05} stroke={LAND_COLOR} strokeOpacity={0.1} />
      ))}
    </Svg>
  );
}

type SphereProps = { landPath: string; graticulePath?: string; children?: ReactNode };

/** An opaque globe, lit from the upper left. `children` are drawn on its surface. */
export function Sphere({ landPath, graticulePath, children }: SphereProps): ReactElement {
  const oceanId = useId();
  const shadowId = useId();
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Defs>
        <RadialGradient id={oceanId} cx="35%" cy="28%" r="70%">
          <Stop offset={0} stopColor={PALETTE.indigo} />
          <Stop offset={1} stopColor={DEEP_OCEAN_COLOR} />
        </RadialGradient>
        <RadialGradient id={shadowId} cx="38%" cy="32%" r="72%">
          <Stop offset={0.5} stopColor={SHADOW_COLOR} stopOpacity={0} />
          <Stop offset={1} stopColor={SHADOW_COLOR} stopOpacity={0.6} />
        </RadialGradient>
      </Defs>
      <Circle r={GLOBE_RADIUS} fill={`url(#${oceanId})`} />
      {graticulePath !== undefined && (
        <Path d={graticulePath} fill="none" stroke={LAND_COLOR} strokeOpacity={0.14} strokeWidth={0.7} />
      )}
      <Path d={landPath} fill={LAND_COLOR} />
      {children}
      <Circle r={GLOBE_RADIUS} fill={`url(#${shadowId})`} stroke={LAND_COLOR} strokeOpacity={0.6} />
    </Svg>
  );
}
