import type { importsRoutes } from "@fantamates/domain/contract/imports/routes";
import { type ImportProblem, LONGEST_QUOTE } from "@fantamates/domain/rules/imports/problems";

import type { Handlers, Http } from "../../http/handler";
import { requestLanguage } from "../../http/request-input";
import type { RateLimit } from "../../http/throttle";
import { writeTeam } from "../../team-lock/lock-team";
import { translators } from "../../translate";
import { importFixtures, previewFixtures } from "./fixtures";
import { importRoster, previewRoster } from "./roster";

/** Generous, since each correction to a preview sends the file again. */
const PREVIEWS: RateLimit = { name: "import", tries: 200, minutes: 10 };

function worded<Draft>(
  problems: ImportProblem<Draft>[],
  http: Http,
): (ImportProblem<Draft> & { message: string })[] {
  const { t } = translators[requestLanguage(http)];
  return problems.map((found) => {
    const { row, code } = found;
    const value = found.value?.slice(0, LONGEST_QUOTE);
    const problem = t(`imports.problems.${code}`, { value });
    return {
      ...found,
      value,
      message: row === null ? problem : t("imports.atRow", { row, problem }),
    };
  });
}

export const importsHandlers: Handlers<typeof importsRoutes> = {
  async previewRoster({ services, caller, body, query, http }) {
    await services.throttle.spend(PREVIEWS, caller.userId);
    const preview = await previewRoster(services, caller, body, query);
    return { ...preview, problems: worded(preview.problems, http) };
  },

  async previewFixtures({ services, caller, body, query, http }) {
    await services.throttle.spend(PREVIEWS, caller.userId);
    const preview = await previewFixtures(services, caller, body, query);
    return { ...preview, problems: worded(preview.problems, http) };
  },

  importRoster: (call) => writeTeam(call, (write) => importRoster(write, call.body)),
  importFixtures: (call) => writeTeam(call, (write) => importFixtures(write, call.body)),
};
