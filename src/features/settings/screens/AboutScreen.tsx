import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { version } from "../../../../package.json";
import { AppIcon } from "../../../components/AppIcon";
import { BowProgressRing } from "../../../components/BowProgressRing";
import { DawnCard } from "../../../components/DawnCard";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import { Wordmark } from "../../../components/Wordmark";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { TopicCard } from "../components/TopicCard";
import { useOpenLink } from "../hooks/useOpenLink";

const TEXT_SOURCES = [
  { key: "suttaCentral", url: "https://github.com/suttacentral/bilara-data" },
  { key: "cbeta", url: "https://www.cbeta.org/copyright" },
  { key: "wikisource", url: "https://creativecommons.org/licenses/by-sa/4.0/" },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Screen title={t("settings.about.title")}>
      <DawnCard ridgeHeight={64} groundHeight={88} style={styles.hero}>
        <BowProgressRing size={132} progress={1}>
          <AppIcon name="hands-pray" color={dawnColors.text} size={48} />
        </BowProgressRing>
        <View style={styles.identity}>
          <Wordmark variant="headlineLarge" />
          <Text variant="bodyMedium" style={styles.version}>
            {t("settings.about.version", { version })}
          </Text>
        </View>
      </DawnCard>
      <TopicCard
        icon="hands-pray"
        title={t("settings.about.name.title")}
        body={t("settings.about.name.body")}
      />
      <TopicCard
        icon="book-open-page-variant-outline"
        tone="bowing"
        title={t("settings.about.verses.title")}
        body={t("settings.about.verses.body")}
      />
      <SectionHeading>{t("settings.about.sourcesTitle")}</SectionHeading>
      <ListCard>
        {TEXT_SOURCES.map(({ key, url }) => (
          <ListRow
            key={key}
            title={t(`settings.about.sources.${key}.title`)}
            description={t(`settings.about.sources.${key}.credit`)}
            onPress={() => openLink(url)}
          />
        ))}
        <ListRow
          title={t("settings.about.sources.wonhyo.title")}
          description={t("settings.about.sources.wonhyo.credit")}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.xl, paddingVertical: spacing.lg },
  identity: { alignItems: "center", marginTop: spacing.sm },
  version: { color: dawnColors.secondaryText },
});
