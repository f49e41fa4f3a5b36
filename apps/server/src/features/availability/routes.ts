import type { availabilityRoutes } from "@fantamates/domain/contract/availability/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { setAvailability } from "./service";

export const availabilityHandlers: Handlers<typeof availabilityRoutes> = {
  setAvailability: (call) => writeTeam(call, (write) => setAvailability(write, call)),
};
