import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Coins from "lucide-react-native/icons/coins";
import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Shield from "lucide-react-native/icons/shield";
import Shirt from "lucide-react-native/icons/shirt";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";

export const MENU = [
  {
    group: "squad",
    links: [
      { title: "roster.title", icon: Users, href: "/manage/roster" },
      { title: "invites.title", icon: UserPlus, href: "/manage/invite" },
      { title: "claims.pending.title", icon: UserCheck, href: "/manage/claims" },
    ],
  },
  {
    group: "records",
    links: [
      { title: "attendance.title", icon: ClipboardCheck, href: "/manage/attendance" },
      { title: "fees.title", icon: Wallet, href: "/manage/fees" },
      { title: "medical.title", icon: HeartPulse, href: "/manage/medical" },
    ],
  },
  {
    group: "game",
    links: [
      { title: "settings.title", icon: SlidersHorizontal, href: "/manage/settings" },
      { title: "roster.roles.title", icon: Shirt, href: "/manage/roles" },
      { title: "roster.prices.title", icon: Coins, href: "/manage/prices" },
    ],
  },
  {
    group: "team",
    links: [
      { title: "teams.details", icon: Shield, href: "/manage/team" },
      { title: "seasons.title", icon: CalendarRange, href: "/seasons" },
    ],
  },
  {
    group: "files",
    links: [
      { title: "imports.roster.title", icon: FileUp, href: "/manage/import-roster" },
      { title: "imports.fixtures.title", icon: CalendarPlus, href: "/manage/import-fixtures" },
      { title: "exports.title", icon: Download, href: "/manage/export" },
    ],
  },
] as const;
