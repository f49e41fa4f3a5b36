import { styled } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";

import { space } from "../theme/measures";

export const Wrap = styled(XStack, { flexWrap: "wrap", alignItems: "center", gap: space.sm });
