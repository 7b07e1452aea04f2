/** A `path` for `buildRecording` through waypoints given as [eastM, northM]. It ends at the last waypoint. */
export function buildWaypointPath(waypoints: readonly (readonly [number, number])[]) {
  const legs = waypoints.slice(1).map((to, index) => {
    const from = waypoints[index]!;
    return { from, to, lengthM: Math.hypot(to[0] - from[0], to[1] - from[1]) };
  });

  function getPosition(distanceM: number) {
    let remainingM = distanceM;
    for (const { from, to, lengthM } of legs) {
      const fraction = remainingM / lengthM;
      if (fraction <= 1) {
        return {
          eastM: from[0] + fraction * (to[0] - from[0]),
          northM: from[1] + fraction * (to[1] - from[1]),
        };
      }
      remainingM -= lengthM;
    }
    return { eastM: waypoints.at(-1)![0], northM: waypoints.at(-1)![1] };
  }

  const speedMps = 3;
  return {
    path: getPosition,
    speedMps,
    durationS: Math.ceil(legs.reduce((sumM, leg) => sumM + leg.lengthM, 0) / speedMps),
  };
}

/** A `path` for `buildRecording` that laps a circle. */
export function buildLapPath(lapM: number) {
  const radiusM = lapM / (2 * Math.PI);
  return (distanceM: number) => ({
    eastM: radiusM * (1 - Math.cos(distanceM / radiusM)),
    northM: radiusM * Math.sin(distanceM / radiusM),
  });
}
