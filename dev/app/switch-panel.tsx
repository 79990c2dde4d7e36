import axios from "axios";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Divider } from "@/lib/components/card";
import { Dialog } from "@/lib/components/dialog";
import { getApiUrl } from "@/lib/services/api-url";
import type { ServerSwitches } from "../server/switches";
import { APP_SWITCH_LABELS, appSwitches } from "./app-switches";

const SERVER_SWITCH_LABELS: Record<keyof ServerSwitches, string> = {
  timeout: "Model: timeout",
  invalidOutput: "Model: invalid output",
  quotaExceeded: "Server: 402",
  unauthorized: "Server: 401",
};

type SwitchValues = Partial<Record<string, boolean>>;

/** An empty `patch` only reads. Resolves to null when the server does not answer. */
function updateServerSwitches(patch: SwitchValues): Promise<SwitchValues | null> {
  return axios.put<SwitchValues>(`${getApiUrl()}/dev/switches`, patch).then(
    (response) => response.data,
    () => null,
  );
}

type SwitchListProps = {
  labels: Record<string, string>;
  values: SwitchValues | null;
  onChange: (patch: SwitchValues) => void;
};

function SwitchList({ labels, values, onChange }: SwitchListProps): ReactNode {
  return Object.entries(labels).map(([name, label]) => (
    <View key={name} style={styles.row}>
      <AppText>{label}</AppText>
      <Switch
        aria-label={label}
        disabled={!values}
        value={values?.[name] ?? false}
        onValueChange={(value) => onChange({ [name]: value })}
      />
    </View>
  ));
}

export function SwitchPanel({ onClose }: { onClose: () => void }): ReactNode {
  const [appValues, setAppValues] = useState<SwitchValues>({ ...appSwitches });
  const [serverValues, setServerValues] = useState<SwitchValues | null>(null);
  useEffect(() => {
    void updateServerSwitches({}).then(setServerValues);
  }, []);

  return (
    <Dialog title="Stand-in switches" onClose={onClose}>
      <SwitchList
        labels={SERVER_SWITCH_LABELS}
        values={serverValues}
        onChange={(patch) => void updateServerSwitches(patch).then(setServerValues)}
      />
      <Divider />
      <SwitchList
        labels={APP_SWITCH_LABELS}
        values={appValues}
        onChange={(patch) => setAppValues({ ...Object.assign(appSwitches, patch) })}
      />
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
