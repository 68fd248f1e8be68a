import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path } from "react-native-svg";

import { FadeIn } from "@/components/fade-in";
import { PALETTE } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import type { Tutor } from "@/shared/characters";

import { CityPin } from "./city-pin";
import { CITY_OFFSET_Y, projectCoarseLand, projectDetailedMap } from "./globe-paths";
import { Atmosphere, Sphere } from "./sphere";
import { Stars } from "./stars";
import { useGlobeSpin } from "./use-globe-spin";

// `Globe` renders on every frame of the spin, and these never change.
const MemoizedStars = memo(Stars);
const MemoizedAtmosphere = memo(Atmosphere);

type GlobeProps = {
  tutor: Tutor;
  /** The angle of the first spin. */
  initialSpinDegrees: number;
  onSpinEnd?(): void;
};

function DetailedSphere({ tutor }: { tutor: Tutor }): ReactElement {
  const paths = useMemo(() => projectDetailedMap(tutor), [tutor]);
  return (
    <FadeIn riseDistance={0} style={StyleSheet.absoluteFill}>
      <Sphere landPath={paths.land} graticulePath={paths.graticule}>
        <Path d={paths.country} fill={PALETTE.star} />
        <Path d={paths.otherCities} fill={PALETTE.white} stroke={PALETTE.white} strokeOpacity={0.3} strokeWidth={6} />
        <Circle cy={CITY_OFFSET_Y} r={22} fill="none" stroke={PALETTE.white} />
        <Circle cy={CITY_OFFSET_Y} r={3.5} fill={PALETTE.indigo} stroke={PALETTE.white} strokeWidth={2} />
      </Sphere>
    </FadeIn>
  );
}

/** Fills the remaining height. It spins with coarse land, and the detailed map fades in over it at rest. */
export function Globe({ tutor, ...spinOptions }: GlobeProps): ReactElement {
  const [viewSize, handleLayout] = useLayoutSize();
  const { center, restingTutor } = useGlobeSpin(tutor, spinOptions);
  const size = viewSize && Math.min(viewSize.width, viewSize.height);
  const label = restingTutor ? `A globe showing ${restingTutor.city}` : "A spinning globe";

  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout} style={styles.area}>
      <MemoizedStars />
      {size !== undefined && (
        <View style={[styles.globe, { width: size, height: size }]}>
          <MemoizedAtmosphere />
          <View style={StyleSheet.absoluteFill}>
            <Sphere landPath={projectCoarseLand(center)} />
          </View>
          {restingTutor && <DetailedSphere tutor={restingTutor} />}
          {restingTutor && <CityPin city={restingTutor.city} globeSize={size} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 140, alignItems: "center", justifyContent: "center" },
  // Out of the flow, so that the globe's size does not feed back into the measured area.
  globe: { position: "absolute" },
});
