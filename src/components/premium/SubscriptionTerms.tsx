import type { ReactNode } from "react";
import { Linking, StyleSheet, View } from "react-native";

import type { StoreName } from "@/src/data/apiContract";
import { useAction } from "@/src/hooks/useAction";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

const STORE_DETAILS = {
  apple: {
    account: "Apple Account",
    termsUrl:
      "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
  },
  google: {
    account: "Google Play account",
    termsUrl: "https://play.google.com/about/play-terms/",
  },
};

type Props = { store: StoreName };

/** The renewal disclosure and the links that both stores require beside a subscription offer. */
const SubscriptionTerms = ({ store }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { account, termsUrl } = STORE_DETAILS[store];
  const openTerms = useAction(() => Linking.openURL(termsUrl));
  const links = [
    { label: "Terms of use", onPress: openTerms },
    { label: "Privacy policy", onPress: () => navigation.navigate("Privacy") },
  ];

  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        Payment is charged to your {account} when you confirm. The subscription
        renews automatically at the price shown unless you cancel it at least 24
        hours before the period ends. Manage or cancel it in your {account}{" "}
        settings.
      </AppText>
      <View style={styles.links}>
        {links.map(({ label, onPress }) => (
          <Touchable
            key={label}
            role="link"
            onPress={onPress}
            style={styles.link}
          >
            <AppText variant="secondary" color="brand" style={styles.linkText}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl },
  link: { justifyContent: "center" },
  linkText: { textDecorationLine: "underline" },
});

export default SubscriptionTerms;
