import { YStack } from "@tamagui/stacks";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { TextInput } from "react-native";

import { Icon } from "../basics/Icon";
import { IconButton } from "../controls/IconButton";
import { space } from "../theme/measures";
import { useColors, useUi } from "../theme/ui-context";
import { InputBox, inputStyle } from "./InputBox";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { labels } = useUi();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <InputBox focused={focused}>
      <YStack paddingLeft={space.lg}>
        <Icon icon={Search} size={18} color="muted" />
      </YStack>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[inputStyle, { color: colors.text }]}
      />
      {value !== "" && (
        <IconButton icon={X} size={18} label={labels.clear} onPress={() => onChange("")} />
      )}
    </InputBox>
  );
}
