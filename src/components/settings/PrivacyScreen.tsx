import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import AppIcon, { type GlyphName } from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import ScreenLayout from "../ui/ScreenLayout";
import ScrollContent from "../ui/ScrollContent";

const PRIVACY_TOPICS: {
  icon: GlyphName;
  title: string;
  paragraphs: string[];
}[] = [
  {
    icon: "smartphone",
    title: "What stays on this device",
    paragraphs: [
      "Your media, library, history, saved lines and dictionaries. Generating subtitles uploads no audio.",
      "Cuewren has no account, no adverts and no analytics.",
    ],
  },
  {
    icon: "cloud-queue",
    title: "What our server receives",
    paragraphs: [
      "The lines you ask to translate, the Practice lessons and speech models you request, and your store receipt if you subscribe. We keep the receipt while you use Premium, to check that your subscription is still active. We never see your payment details.",
      "Requests carry your IP address and a random install number, which we use to limit abuse and to recognise your subscription.",
    ],
  },
  {
    icon: "cast",
    title: "Streams and TVs",
    paragraphs: [
      "A stream loads straight from its own website, which sees your IP address.",
      "Casting sends the media, its title and its subtitles straight to the TV you choose. They never pass through our server.",
      "The Cast screen asks our server for waiting TVs that share your IP address. When you enter a TV code, it passes on the two devices' network addresses, then deletes them. That connection is encrypted.",
      "On a phone, the Cast screen also searches your network for TVs that need no code. What you send to those is not encrypted.",
    ],
  },
  {
    icon: "delete-outline",
    title: "Removing your data",
    paragraphs: [
      "Deleting an item removes its subtitles, preferences and clips. Uninstalling Cuewren, or clearing its site data in a browser, removes everything it stored on the device. Your original files are never changed.",
    ],
  },
];

const PrivacyScreen = (): ReactNode => (
  <ScreenLayout title="Privacy">
    <ScrollContent>
      {PRIVACY_TOPICS.map(({ icon, title, paragraphs }) => (
        // Focusable, so that the page scrolls by keyboard although it has no control.
        <Card key={title} isPadded tabIndex={0}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <AppIcon name={icon} color="brand" />
          </View>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </ScrollContent>
  </ScreenLayout>
);

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});

export default PrivacyScreen;
