/** F♯2. The drone, bowls, bell and wind chime are tuned to simple ratios of it. */
export const TONIC_HZ = 92;
