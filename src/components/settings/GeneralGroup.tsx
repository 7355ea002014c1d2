import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAppContext } from "@/src/hooks/useAppContext";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import TitledGroup from "../ui/TitledGroup";

const GeneralGroup = (): ReactNode => {
  const navigation = useAppNavigation();
  const { appVersion } = useAppContext().services.system;
  return (
    <TitledGroup title="General">
      <Card>
        <ListRow
          title="Clips"
          detail="Play, share or delete your clips"
          icon="chevron-right"
          onPress={() => navigation.navigate("Clips", {})}
        />
        <ListRow
          title="Storage"
          detail="See what takes space, and free it"
          icon="chevron-right"
          onPress={() => navigation.navigate("Storage")}
        />
        <ListRow
          title="Privacy"
          detail="No account and no tracking"
          icon="chevron-right"
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          title="Licences"
          detail="Open-source software in Cuewren"
          icon="chevron-right"
          onPress={() => navigation.navigate("Licences")}
        />
      </Card>
      <AppText
        selectable
        variant="secondary"
        color="textSecondary"
        style={styles.version}
      >
        Cuewren version {appVersion}
      </AppText>
    </TitledGroup>
  );
};

const styles = StyleSheet.create({
  version: { marginTop: SPACING.md, textAlign: "center" },
});

export default GeneralGroup;
