import type { Generated } from "kysely";

export interface LimitsTables {
  rate_limits: {
    key: string;
    points: Generated<number>;
    expire: string | null;
  };
}
