import type { ReactNode } from "react";

import { updateSettings } from "@/src/actions/updatePreferences";
import type { AppSettings } from "@/src/data/settings";
import { useAction } from "@/src/hooks/useAction";
import { useSettings } from "@/src/hooks/useSettings";

import Card from "../ui/Card";
import SwitchRow from "../ui/SwitchRow";
import TitledGroup from "../ui/TitledGroup";

const GESTURE_OPTIONS: {
  gesture: keyof AppSettings["gestures"];
  title: string;
  detail: string;
}[] = [
  {
    gesture: "seek",
    title: "Swipe to seek",
    detail: "Left or right across the picture",
  },
  {
    gesture: "brightness",
    title: "Swipe for brightness",
    detail: "Up or down on the left side",
  },
  {
    gesture: "volume",
    title: "Swipe for volume",
    detail: "Up or down on the right side",
  },
  {
    gesture: "zoom",
    title: "Pinch to zoom",
    detail: "Enlarge the picture up to 4×",
  },
  {
    gesture: "subtitle",
    title: "Subtitle gestures",
    detail: "Drag to move, pinch to resize",
  },
];

const GesturesGroup = (): ReactNode => {
  const settings = useSettings();
  const saveSettings = useAction(updateSettings);
  return (
    <TitledGroup title="Gestures">
      <Card>
        {GESTURE_OPTIONS.map(({ gesture, title, detail }) => (
          <SwitchRow
            key={gesture}
            title={title}
            detail={detail}
            value={settings.gestures[gesture]}
            onChange={(isEnabled) =>
              saveSettings(({ gestures }) => ({
                gestures: { ...gestures, [gesture]: isEnabled },
              }))
            }
          />
        ))}
      </Card>
    </TitledGroup>
  );
};

export default GesturesGroup;
