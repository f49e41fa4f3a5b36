import type { Todos } from "@fantamates/domain/contract/desk/schemas";
import {
  Button,
  FeatureCard,
  Icon,
  Row,
  RowGroup,
  Section,
  space,
  Text,
  XStack,
  YStack,
} from "@fantamates/ui";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { Eyebrow } from "../matches/Eyebrow";
import { GetReadyCard } from "../teams/get-ready/GetReadyCard";
import { type TodoItem, todoItems } from "./todo-items";

function FirstTodo({ item }: { item: TodoItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureCard>
      <XStack alignItems="center" justifyContent="space-between" gap={space.md}>
        <Eyebrow>{t("desk.todo.title")}</Eyebrow>
        <Icon icon={item.icon} color="onNavy" />
      </XStack>
      <YStack gap={space.xs}>
        <Text variant="title" color="$onNavy" role="heading" aria-level={2}>
          {item.title}
        </Text>
        <Text color="$onNavy">{item.detail}</Text>
      </YStack>
      <Button variant="onNavy" label={item.action} onPress={() => router.push(item.href)} />
    </FeatureCard>
  );
}

function NothingToDo(): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureCard flexDirection="row" alignItems="center" gap={space.lg}>
      <Icon icon={CircleCheck} size={32} color="onNavy" />
      <YStack flex={1} gap={space.xs}>
        <Text variant="heading" color="$onNavy" role="heading" aria-level={2}>
          {t("desk.todo.done")}
        </Text>
        <Text color="$onNavy">{t("desk.todo.doneMessage")}</Text>
      </YStack>
    </FeatureCard>
  );
}

export function TodoList({ todos }: { todos: Todos }): ReactNode {
  const { t } = useTranslation();
  const [first, ...others] = todoItems(todos, t, useFormat());
  if (!first) return <GetReadyCard whenReady={<NothingToDo />} />;
  return (
    <>
      <FirstTodo item={first} />
      {others.length > 0 && (
        <Section title={t("desk.todo.also")}>
          <RowGroup>
            {others.map(({ icon, title, detail, href }) => (
              <Row
                key={href}
                leading={<Icon icon={icon} color="warning" />}
                title={title}
                subtitle={detail}
                chevron
                onPress={() => router.push(href)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
