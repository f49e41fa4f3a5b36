import type { Role } from "../roles";
import { wordsOf } from "./text";

export const PLAYER_STANDINGS = ["new", "known", "changed", "former", "repeated"] as const;

interface Listed {
  name: string;
  role?: Role | null;
  cost?: number | null;
}

interface KnownMember {
  id: string;
  name: string;
  role: Role;
  cost: number;
  active: boolean;
}

interface Recognised {
  /** `changed` is on the roster with another role or cost; `repeated` is on an earlier row. */
  standing: (typeof PLAYER_STANDINGS)[number];
  memberId: string | null;
}

/** "FERRI Gigi" is Gigi Ferri. */
function personKey(name: string): string {
  return wordsOf(name).sort().join(" ") || name;
}

export function recognisePlayers<Player extends Listed>(
  players: readonly Player[],
  members: readonly KnownMember[],
): (Player & Recognised)[] {
  const activeLast = [...members].sort((a, b) => Number(a.active) - Number(b.active));
  const byName = new Map(activeLast.map((member) => [personKey(member.name), member]));
  const seen = new Set<string>();

  return players.map((player): Player & Recognised => {
    const key = personKey(player.name);
    const member = byName.get(key);
    if (seen.has(key)) return { ...player, standing: "repeated", memberId: null };
    seen.add(key);

    if (!member?.active) return { ...player, standing: member ? "former" : "new", memberId: null };
    const isSame =
      (player.role ?? member.role) === member.role && (player.cost ?? member.cost) === member.cost;
    return { ...player, standing: isSame ? "known" : "changed", memberId: member.id };
  });
}
