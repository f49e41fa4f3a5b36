import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { memo, type ReactNode } from "react";

const STRIPES = 8;
const CHALK = 2;

const Marking = styled(YStack, { position: "absolute", borderWidth: CHALK, borderColor: "$chalk" });

/** Our half of the pitch, from the halfway line down to the goal. */
export const Turf = memo(function Turf(): ReactNode {
  return (
    <YStack aria-hidden position="absolute" inset={0}>
      {Array.from({ length: STRIPES }, (_, index) => (
        <YStack key={index} flex={1} backgroundColor={index % 2 ? "$grassStripe" : "$grass"} />
      ))}
      <Marking inset={9} borderRadius={5} alignItems="center" overflow="hidden">
        <Marking top={-42} width={82} height={82} borderRadius={41} />
        <Marking bottom={-CHALK} width={142} height={54} />
        <Marking bottom={-CHALK} width={62} height={22} />
      </Marking>
    </YStack>
  );
});
