import { SAME_SPOT_METRES } from "../services/location";
import { formatDistance } from "./geo";

/** For example "90 m away", or "here" for a distance that GPS cannot measure. */
export function describeDistance(metres: number): string {
  return metres < SAME_SPOT_METRES ? "here" : `${formatDistance(metres)} away`;
}
