/** Mode ratios follow measurements of real instruments. Decays are shortened to at most 30 s. */
import type { MetalInstrument } from "./metal";

export const SINGING_BOWL: MetalInstrument = {
  attackSec: 0.012,
  modes: [
    { ratio: 1, levelDb: 0, t60Sec: 30, beatHz: 1 },
    { ratio: 2.83, levelDb: -3, t60Sec: 22, beatHz: 2.1 },
    { ratio: 5.44, levelDb: -8, t60Sec: 14, beatHz: 1.3 },
    { ratio: 8.71, levelDb: -15, t60Sec: 6.5, beatHz: 2.7 },
    { ratio: 12.52, levelDb: -20, t60Sec: 1.6 },
    { ratio: 16.77, levelDb: -26, t60Sec: 0.5 },
  ],
};

export const BELL: MetalInstrument = {
  attackSec: 0.004,
  modes: [
    { ratio: 1, levelDb: 0, t60Sec: 22, beatHz: 1.6 },
    { ratio: 1.71, levelDb: -18, t60Sec: 11 },
    { ratio: 1.86, levelDb: -4, t60Sec: 6 },
    { ratio: 2.36, levelDb: -5, t60Sec: 7.5, beatHz: 0.9 },
    { ratio: 4.17, levelDb: -12, t60Sec: 2.5, beatHz: 5 },
    { ratio: 5.07, levelDb: -20, t60Sec: 1.3 },
    { ratio: 5.49, levelDb: -20, t60Sec: 1.5 },
  ],
};

export const TINGSHA: MetalInstrument = {
  attackSec: 0.002,
  modes: [
    { ratio: 1, levelDb: 0, t60Sec: 10, beatHz: 4.6 },
    { ratio: 2.29, levelDb: -5, t60Sec: 2.6, beatHz: 9.5 },
    { ratio: 3.46, levelDb: -22, t60Sec: 0.6 },
  ],
};

export const WIND_CHIME_TUBE: MetalInstrument = {
  attackSec: 0.002,
  modes: [
    { ratio: 1, levelDb: 0, t60Sec: 4.5 },
    { ratio: 2.61, levelDb: -11, t60Sec: 1.2 },
    { ratio: 4.9, levelDb: -20, t60Sec: 0.25 },
  ],
};
