export { XStack, YStack } from "@tamagui/stacks";
export type { LucideIcon } from "lucide-react-native";

export { UiProvider } from "./UiProvider";
export { type ColorName, roleTones, themes, type Tone } from "./theme/colors";
export {
  COLUMN_WIDTH,
  CONFINED_TEXT_SCALE,
  radius,
  ROW_HEIGHT,
  space,
  TAP,
} from "./theme/measures";
export { type UiLabels, useColors } from "./theme/ui-context";

export { Avatar } from "./basics/Avatar";
export { Badge } from "./basics/Badge";
export { Icon } from "./basics/Icon";
export { Mark } from "./basics/Mark";
export { type Action, Tappable } from "./basics/Tappable";
export { Text } from "./basics/Text";

export { Card, FeatureCard } from "./layout/Card";
export { Header, type HeaderProps } from "./layout/Header";
export { LargeHeader, Overline } from "./layout/LargeHeader";
export { Screen, type ScreenProps } from "./layout/Screen";
export { Section } from "./layout/Section";
export { useGutter } from "./layout/use-gutter";
export { useIsCramped } from "./layout/use-is-cramped";
export { Wrap } from "./layout/Wrap";

export { DateBlock } from "./rows/DateBlock";
export { Figure } from "./rows/Figure";
export { GroupedList } from "./rows/GroupedList";
export { Row, type RowProps } from "./rows/Row";
export { useTitleRoom } from "./rows/use-title-room";
export { RowGroup } from "./rows/RowGroup";
export { CheckRow, SwitchRow } from "./rows/ToggleRow";

export { Button } from "./controls/Button";
export { Chip } from "./controls/Chip";
export { IconButton, IconDisc } from "./controls/IconButton";
export { MainAction } from "./controls/MainAction";
export { type Option, Segmented } from "./controls/Segmented";
export { Stepper } from "./controls/Stepper";

export { ChoiceField } from "./fields/ChoiceField";
export { ChoiceSheet } from "./fields/ChoiceSheet";
export { DateField, TimeField } from "./fields/DateTimeFields";
export { FieldRow } from "./fields/Field";
export { SegmentedField } from "./fields/SegmentedField";
export { TextField, type TextFieldProps } from "./fields/TextField";

export { Banner } from "./feedback/Banner";
export { EmptyState } from "./feedback/EmptyState";
export { ErrorState } from "./feedback/ErrorState";
export { ProgressBar } from "./feedback/ProgressBar";
export { Skeleton } from "./feedback/Skeleton";

export { DestructiveButton } from "./overlays/DestructiveButton";
export { useConfirm, useToast } from "./overlays/OverlayProvider";
export { Sheet } from "./overlays/Sheet";

export { BarChart } from "./figures/BarChart";
export { LineChart } from "./figures/LineChart";
export { Pitch } from "./figures/Pitch";
export type { PitchSpot } from "./figures/PitchToken";
export { Podium } from "./figures/Podium";
export { StatGrid } from "./figures/StatGrid";
