import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CrisisCard } from "../components/crisis/crisis-card";
import { NoCrisisCard } from "../components/crisis/no-crisis-card";
import { RecordList } from "../components/shared/record-list";
import { Screen } from "../components/shared/screen";
import { SectionTitle } from "../components/shared/section-title";
import { useCrises, useOpenCrisis } from "../hooks/use-crisis";
import type { RootScreenProps } from "../navigation/types";
import { spacing } from "../theme";

export function CrisesScreen({ navigation }: RootScreenProps<"Crises">): ReactElement {
  const openCrisis = useOpenCrisis();
  const crises = useCrises();
  const closedCrises = crises.items.filter((crisis) => crisis.status === "closed");

  return (
    <Screen title="Crisis logbook" leading="back">
      <RecordList
        list={{ ...crises, items: closedCrises }}
        getKey={(crisis) => crisis.id}
        renderItem={(crisis) => (
          <CrisisCard
            crisis={crisis}
            onPress={() => navigation.navigate("CrisisDetail", { crisisId: crisis.id })}
          />
        )}
        header={
          <View style={styles.header}>
            {openCrisis ? (
              <CrisisCard
                crisis={openCrisis}
                onPress={() => navigation.popTo("Home", { screen: "Crisis" })}
              />
            ) : (
              crises.status === "ready" && <NoCrisisCard />
            )}
            <SectionTitle title="Closed crises" />
          </View>
        }
        skeletonLayout="text"
        empty={{
          icon: "history",
          title: "No closed crises",
          message: "Each crisis stays here, with its logbook, once it is closed.",
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
