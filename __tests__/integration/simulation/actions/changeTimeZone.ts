import { millisecondsInHour } from "date-fns/constants";

import type { World } from "../world/createWorld";

/** Two change to daylight saving in March, one has a 45-minute offset, and two are 25 hours apart. */
const TIME_ZONES = [
  "Asia/Seoul",
  "America/Los_Angeles",
  "Europe/London",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

/** The user opens the app on arrival, which is when the server learns the time zone. */
export async function changeTimeZone({ clock, advanceTime, phone, random }: World) {
  await advanceTime(millisecondsInHour);
  clock.timeZone = random.pickItem(TIME_ZONES.filter((timeZone) => timeZone !== clock.timeZone));
  await phone.openApp();
}
