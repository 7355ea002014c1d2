/** The fill of a control that is drawn over the video or the audio backdrop. */
export const TRANSLUCENT_CONTROL_COLOR = "rgba(255, 255, 255, 0.14)";

export const READOUT_BACKGROUND_COLOR = "rgba(0, 0, 0, 0.8)";
