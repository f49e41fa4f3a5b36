export const CHANGE_CHANNEL = "team_changes";

/** Who may learn that a change happened. Admins and whoever made it always may. */
export interface Audience {
  wholeTeam: boolean;
  /** Told even when the change is that they were removed. */
  memberId?: string;
}

export const WHOLE_TEAM: Audience = { wholeTeam: true };
export const ADMINS_ONLY: Audience = { wholeTeam: false };

export function adminsAnd(memberId: string): Audience {
  return { wholeTeam: false, memberId };
}

export interface TeamChange extends Audience {
  teamId: string;
  actorId: string | null;
}
