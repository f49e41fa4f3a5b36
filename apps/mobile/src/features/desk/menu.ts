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
    group: "records",
    links: [
      { name: "attendance", icon: ClipboardCheck, href: "/manage/attendance" },
      { name: "fees", icon: Wallet, href: "/manage/fees" },
      { name: "medical", icon: HeartPulse, href: "/manage/medical" },
    ],
  },
  {
    group: "squad",
    links: [
      { name: "roster", icon: Users, href: "/manage/roster" },
      { name: "invite", icon: UserPlus, href: "/manage/invite" },
      { name: "claims", icon: UserCheck, href: "/manage/claims" },
    ],
  },
  {
    group: "game",
    links: [
      { name: "settings", icon: SlidersHorizontal, href: "/manage/settings" },
      { name: "roles", icon: Shirt, href: "/manage/roles" },
      { name: "prices", icon: Coins, href: "/manage/prices" },
    ],
  },
  {
    group: "team",
    links: [
      { name: "team", icon: Shield, href: "/manage/team" },
      { name: "seasons", icon: CalendarRange, href: "/seasons" },
    ],
  },
  {
    group: "files",
    links: [
      { name: "importRoster", icon: FileUp, href: "/manage/import-roster" },
      { name: "importFixtures", icon: CalendarPlus, href: "/manage/import-fixtures" },
      { name: "export", icon: Download, href: "/manage/export" },
    ],
  },
] as const;
