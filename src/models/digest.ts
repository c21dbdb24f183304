/** The local time of the evening digest. */
export const DIGEST_TIME = "20:00";
